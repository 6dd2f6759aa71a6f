import { View } from 'react-native';
import type { IconName } from '../../../components/iconPaths';
import { LineIcon } from '../../../components/LineIcon';
import { Typography } from '../../../components/Typography';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { proStrings } from '../../../i18n/pro';
import { selectIsAiSupported } from '../../../store/deviceSlice';

type Benefit = keyof (typeof proStrings)['en']['benefits'];

const BENEFIT_ICONS: Record<Benefit, IconName> = {
  words: 'words',
  ai: 'explain',
  readAlong: 'microphone',
  autoTurn: 'timer',
  ambientSound: 'rain',
  export: 'share',
};

/** Lists only what this device can do. */
export function BenefitList() {
  const strings = useStrings(proStrings);
  const isAiSupported = useAppSelector(selectIsAiSupported);
  const deviceBenefits: Benefit[] = isAiSupported ? ['ai', 'readAlong'] : ['autoTurn'];
  const benefits: Benefit[] = ['words', ...deviceBenefits, 'ambientSound', 'export'];
  return (
    <View className="gap-3.5 px-gutter py-5">
      {benefits.map(benefit => (
        <View key={benefit} className="flex-row items-center gap-3">
          <LineIcon name={BENEFIT_ICONS[benefit]} size="medium" color="foregroundMuted" />
          <Typography className="flex-1">{strings.benefits[benefit]}</Typography>
        </View>
      ))}
    </View>
  );
}
