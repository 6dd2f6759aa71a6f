import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function HistoryScreen() {
  return (
    <Screen>
      <TabTitleBar title="History" />
    </Screen>
  );
}
