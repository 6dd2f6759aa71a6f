import { Screen } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';

export function AuthorScreen() {
  return (
    <Screen>
      <TabTitleBar title="Author" />
    </Screen>
  );
}
