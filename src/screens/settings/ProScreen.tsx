import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function ProScreen() {
  return (
    <Screen>
      <TabTitleBar title="Pro" />
    </Screen>
  );
}
