import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function SettingsScreen() {
  return (
    <Screen>
      <TabTitleBar title="Settings" />
    </Screen>
  );
}
