import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function CollectionScreen() {
  return (
    <Screen>
      <TabTitleBar title="Collection" />
    </Screen>
  );
}
