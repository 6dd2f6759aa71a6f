import { View } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../i18n/common';

interface SkeletonRowsProps {
  rowCount?: number;
  hasCover?: boolean;
}

export function SkeletonRows({ rowCount = 5, hasCover }: SkeletonRowsProps) {
  const strings = useStrings(commonStrings);
  return (
    <View accessible role="progressbar" aria-label={strings.loading}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row items-center gap-3.5 px-gutter py-3">
          {hasCover && <View className="h-16 w-11 rounded bg-mutedBackground" />}
          <View className="flex-1 gap-2.5 py-1">
            <View className="h-4 w-1/3 rounded bg-mutedBackground" />
            <View className="h-3 w-3/4 rounded bg-mutedBackground" />
            <View className="h-3 w-1/2 rounded bg-mutedBackground" />
          </View>
        </View>
      ))}
    </View>
  );
}
