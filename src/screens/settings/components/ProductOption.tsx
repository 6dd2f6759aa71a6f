import { View } from 'react-native';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { proStrings } from '../../../i18n/pro';
import type { Product } from '../../../services/Billing';

interface ProductOptionProps {
  product: Product;
  isSelected: boolean;
  onPress(): void;
}

export function ProductOption({ product, isSelected, onPress }: ProductOptionProps) {
  const strings = useStrings(proStrings);
  const { id, displayPrice, trialDayCount } = product;
  const surface = isSelected ? 'border-accent bg-accentSoft' : 'border-divider bg-transparent';
  const radio = isSelected ? 'border-[6px] border-accent' : 'border border-foregroundSubtle';
  return (
    <RowPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-button border px-4 py-2.5 ${surface}`}
    >
      <View className={`h-5 w-5 rounded-full ${radio}`} />
      <View className="flex-1">
        <Typography variant="heading">{strings.plans[id]}</Typography>
        <Typography variant="caption" color="foregroundSubtle">
          {trialDayCount === null ? strings.billingPeriods[id] : strings.formatTrial(trialDayCount)}
        </Typography>
      </View>
      <Typography variant="heading" font="bold">
        {displayPrice}
      </Typography>
    </RowPressable>
  );
}
