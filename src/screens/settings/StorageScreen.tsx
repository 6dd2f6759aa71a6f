import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function StorageScreen() {
  return (
    <Screen>
      <TabTitleBar title="Storage" />
    </Screen>
  );
}
