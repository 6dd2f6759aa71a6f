import { AccessibilityInfo, Dimensions } from 'react-native';
import type { ScenarioSettings } from '../scenario';

const LARGE_FONT_SCALE = 2;

/** Imitates the phone's accessibility settings, which a browser does not expose. */
export function applySystemSettings({ text }: ScenarioSettings): void {
  // react-native-web reports a screen reader in every browser.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;

  if (text === 'large') {
    const setFontScale = () => (Dimensions.get('window').fontScale = LARGE_FONT_SCALE);
    setFontScale();
    Dimensions.addEventListener('change', setFontScale);
    document.body.dataset.text = text;
  }
}
