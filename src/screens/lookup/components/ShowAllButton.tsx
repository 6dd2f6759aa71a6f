import { View } from 'react-native';
import { TextButton } from '../../../components/TextButton';
import { useStrings } from '../../../hooks/useStrings';
import { lookupStrings } from '../../../i18n/lookup';

export function ShowAllButton({ count, onPress }: { count: number; onPress(): void }) {
  const { formatShowAll } = useStrings(lookupStrings).dictionary;
  return (
    <View className="items-start">
      <TextButton label={formatShowAll(count)} onPress={onPress} />
    </View>
  );
}
