import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function HighlightsScreen() {
  return (
    <Screen>
      <TabTitleBar title="Highlights" />
    </Screen>
  );
}
