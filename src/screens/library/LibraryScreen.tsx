import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function LibraryScreen() {
  return (
    <Screen>
      <TabTitleBar title="Library" />
    </Screen>
  );
}
