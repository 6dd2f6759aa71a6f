import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function ReadingDefaultsScreen() {
  return (
    <Screen>
      <TabTitleBar title="ReadingDefaults" />
    </Screen>
  );
}
