import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function WorkDetailScreen() {
  return (
    <Screen>
      <TabTitleBar title="WorkDetail" />
    </Screen>
  );
}
