import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function WordDetailScreen() {
  return (
    <Screen>
      <TabTitleBar title="WordDetail" />
    </Screen>
  );
}
