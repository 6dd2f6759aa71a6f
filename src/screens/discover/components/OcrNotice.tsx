import { View } from 'react-native';
import { LineIcon } from '../../../components/LineIcon';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { discoverStrings } from '../../../i18n/discover';

export function OcrNotice() {
  const strings = useStrings(discoverStrings);
  return (
    <View className="mt-2 flex-row gap-2">
      <LineIcon name="info" size="small" color="foregroundMuted" />
      <Typography variant="caption" color="foregroundMuted" className="flex-1">
        {strings.ocrNotice}
      </Typography>
    </View>
  );
}
