import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { aiStrings } from '../../../i18n/ai';

export function LimitNotice() {
  const navigation = useNavigation();
  const { title, message, upgrade } = useStrings(aiStrings).limit;
  return (
    <View className="gap-0.5 px-gutter pt-1">
      <Typography role="alert" variant="heading">
        {title}
      </Typography>
      <Typography variant="label" color="foregroundMuted">
        {message}
      </Typography>
      <ActionButton
        label={upgrade}
        isCompact
        className="mt-2"
        onPress={() => navigation.navigate('Pro', { feature: 'explanations' })}
      />
    </View>
  );
}
