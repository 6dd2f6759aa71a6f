import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function QuoteCardScreen() {
  return (
    <Screen>
      <TabTitleBar title="QuoteCard" />
    </Screen>
  );
}
