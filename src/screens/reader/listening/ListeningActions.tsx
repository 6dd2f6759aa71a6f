import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import { selectIsAiSupported } from '../../../store/deviceSlice';
import { selectListening, setListeningMode } from '../../../store/listeningSlice';
import { startReadAlong, startReadAloud } from '../../../store/listeningThunks';
import { selectIsPro } from '../../../store/planSlice';
import { useReader } from '../ReaderContext';
import { ToolbarButton } from '../toolbar/ToolbarButton';

const ICONS = { readAloud: 'headphones', readAlong: 'microphone', autoTurn: 'timer' } as const;

type ActiveMode = keyof typeof ICONS;

function ModeButton({ mode, onStart }: { mode: ActiveMode; onStart(): void }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const reader = useReader();
  const isPro = useAppSelector(selectIsPro);
  const isActive = useAppSelector(state => selectListening(state).mode === mode);

  function toggleMode() {
    if (isActive) {
      dispatch(setListeningMode('idle'));
    } else if (mode !== 'readAloud' && !isPro) {
      navigation.navigate('Pro', { feature: mode });
    } else {
      reader.hideToolbar();
      onStart();
    }
  }

  return (
    <ToolbarButton
      icon={ICONS[mode]}
      label={useStrings(listeningStrings).modes[mode]}
      isActive={isActive}
      onPress={toggleMode}
    />
  );
}

export function ListeningActions() {
  const dispatch = useAppDispatch();
  const canReadAlong = useAppSelector(
    state => selectIsAiSupported(state) && selectListening(state).isRecognitionAvailable,
  );
  return (
    <>
      <ModeButton mode="readAloud" onStart={() => dispatch(startReadAloud())} />
      {canReadAlong && <ModeButton mode="readAlong" onStart={() => dispatch(startReadAlong())} />}
      <ModeButton mode="autoTurn" onStart={() => dispatch(setListeningMode('autoTurn'))} />
    </>
  );
}
