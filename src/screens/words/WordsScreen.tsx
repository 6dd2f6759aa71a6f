import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function WordsScreen() {
  return (
    <Screen>
      <TabTitleBar title="Words" />
    </Screen>
  );
}
