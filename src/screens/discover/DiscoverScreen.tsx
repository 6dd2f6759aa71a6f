import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function DiscoverScreen() {
  return (
    <Screen>
      <TabTitleBar title="Discover" />
    </Screen>
  );
}
