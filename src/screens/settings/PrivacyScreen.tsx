import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function PrivacyScreen() {
  return (
    <Screen>
      <TabTitleBar title="Privacy" />
    </Screen>
  );
}
