import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { Badge } from '../../../components/Badge';
import { MenuRow } from '../../../components/MenuRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { proStrings } from '../../../i18n/pro';
import { settingsStrings } from '../../../i18n/settings';
import { selectIsPro } from '../../../store/planSlice';
import { usePalette } from '../../../theme/ThemeScope';
import { useBillingActions } from '../useBillingActions';
import { usePlanStatus } from '../usePlanStatus';

export function PlanSection() {
  const navigation = useNavigation();
  const strings = useStrings(settingsStrings);
  const { restorePurchases } = useStrings(proStrings);
  const { pro } = useStrings(commonStrings);
  const palette = usePalette();
  const isPro = useAppSelector(selectIsPro);
  const { isBusy, restore } = useBillingActions();
  return (
    <>
      <SectionTitle title={strings.planSection} />
      <MenuRow
        icon="book"
        label={strings.proName}
        description={usePlanStatus()}
        {...(isPro && { accessory: <Badge label={pro} isPremium /> })}
        onPress={() => navigation.navigate('Pro')}
      />
      <MenuRow
        icon="undo"
        label={restorePurchases}
        accessory={isBusy && <ActivityIndicator color={palette.foregroundSubtle} />}
        onPress={restore}
      />
    </>
  );
}
