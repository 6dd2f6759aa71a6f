import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TextButton } from '../../components/TextButton';
import { StackTitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../hooks/storeHooks';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../i18n/common';
import { proStrings } from '../../i18n/pro';
import type { ScreenProps } from '../../navigation/routes';
import { selectEntitlement, selectIsPro } from '../../store/planSlice';
import { BenefitList } from './components/BenefitList';
import { PurchaseForm } from './components/PurchaseForm';
import { useBillingActions } from './useBillingActions';
import { usePlanStatus } from './usePlanStatus';

export function ProScreen({ navigation, route }: ScreenProps<'Pro'>) {
  const strings = useStrings(proStrings);
  const { pro } = useStrings(commonStrings);
  const { plan, status } = useAppSelector(selectEntitlement);
  const isPro = useAppSelector(selectIsPro);
  const planStatus = usePlanStatus();
  const { isBusy, purchase, restore, manageSubscription } = useBillingActions();
  const isSubscriber = isPro && plan !== 'lifetime';
  const canPurchase = !isPro || isSubscriber;
  const feature = route.params?.feature;

  return (
    <Screen>
      <StackTitleBar dismissIcon="close">
        <View className="pr-2.5">
          <TextButton label={strings.restore} onPress={restore} />
        </View>
      </StackTitleBar>
      <ScreenScrollView>
        <View className="items-start gap-2 px-gutter">
          <Badge label={pro} isPremium />
          <Typography role="heading" variant="screenTitle">
            {isPro ? strings.activeHeadline : strings.headline}
          </Typography>
          {feature && !isPro && <Typography font="semibold">{strings.limits[feature]}</Typography>}
          <Typography color="foregroundMuted">
            {status === 'none' ? strings.subtitle : planStatus}
          </Typography>
        </View>
        <BenefitList />
        {isSubscriber && <SectionTitle title={strings.changePlan} />}
        {canPurchase && (
          <PurchaseForm
            // Trial eligibility changes with the status, so the products are loaded again.
            key={status}
            ownedProductId={isPro ? plan : undefined}
            isBusy={isBusy}
            onPurchase={purchase}
          />
        )}
        <Typography
          variant="caption"
          color="foregroundSubtle"
          className="px-gutter pt-3 text-center"
        >
          {[canPurchase && strings.renewalTerms, isPro && strings.lifetimeNote]
            .filter(Boolean)
            .join(' ')}
        </Typography>
        <View className="flex-row flex-wrap justify-center gap-x-6 px-gutter">
          <TextButton label={strings.manage} onPress={manageSubscription} />
          <TextButton label={strings.privacy} onPress={() => navigation.navigate('Privacy')} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
