import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { discoverStrings } from '../../../i18n/discover';

/** For an id that a later snapshot dropped. */
export function NotFoundPage() {
  const navigation = useNavigation();
  const strings = useStrings(discoverStrings);
  const { back } = useStrings(commonStrings);
  return (
    <Screen>
      <EmptyState
        icon="book"
        message={strings.notInCatalogue}
        action={{ label: back, onPress: navigation.goBack }}
      />
    </Screen>
  );
}
