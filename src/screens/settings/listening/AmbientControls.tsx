import { useNavigation } from '@react-navigation/native';
import { createOptions } from '../../../components/options';
import { SliderRow } from '../../../components/SliderRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import type { AmbientSound } from '../../../lib/ambient/types';
import { LISTENING_RANGES } from '../../../lib/preferences/preferences';
import { selectAmbientSound } from '../../../store/listening/ambientPlayback';
import { setIsAmbientSuspended } from '../../../store/listeningSlice';
import { selectIsPro } from '../../../store/planSlice';
import { selectPreferences, updatePreferences } from '../../../store/preferencesSlice';
import { ChipGroup } from './ChipGroup';

export function AmbientControls() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const strings = useStrings(listeningStrings);
  const isPro = useAppSelector(selectIsPro);
  const sound = useAppSelector(selectAmbientSound);
  const { ambientVolume } = useAppSelector(selectPreferences);

  function chooseSound(ambientSound: AmbientSound | null) {
    if (isPro) {
      dispatch(updatePreferences({ ambientSound }));
      dispatch(setIsAmbientSuspended(false));
    } else if (ambientSound) {
      navigation.navigate('Pro', { feature: 'ambientSound' });
    }
  }

  return (
    <>
      <ChipGroup<AmbientSound | null>
        label={strings.ambient.title}
        options={[{ value: null, label: strings.off }, ...createOptions(strings.ambient.sounds)]}
        value={sound}
        onChange={chooseSound}
      />
      {isPro && (
        <SliderRow
          {...LISTENING_RANGES.ambientVolume}
          label={strings.ambient.volume}
          value={ambientVolume}
          valueText={`${Math.round(ambientVolume * 100)}%`}
          onChange={value => dispatch(updatePreferences({ ambientVolume: value }))}
        />
      )}
    </>
  );
}
