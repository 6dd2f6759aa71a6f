import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackTitleBar } from '../../components/TitleBar';
import { useStrings } from '../../hooks/useStrings';
import { settingsStrings } from '../../i18n/settings';
import { TypeSettingsControls } from '../reader/settings/TypeSettingsControls';
import { TypeSample } from './components/TypeSample';

export function ReadingDefaultsScreen() {
  return (
    <Screen>
      <StackTitleBar title={useStrings(settingsStrings).readingDefaults} />
      <ScreenScrollView>
        <TypeSample />
        <TypeSettingsControls />
      </ScreenScrollView>
    </Screen>
  );
}
