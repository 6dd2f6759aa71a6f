import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function CreditsScreen() {
  return (
    <Screen>
      <TabTitleBar title="Credits" />
    </Screen>
  );
}
