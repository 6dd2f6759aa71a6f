import { computePageGeometry } from '../../src/lib/typesetting/geometry';
import { DEFAULT_TYPE_SETTINGS, type TypeSettings } from '../../src/lib/typesetting/settings';
import type { PageGeometry } from '../../src/lib/typesetting/types';

/** Returns the page of a 390×844 phone with a notch and a home indicator. */
export function getPhoneGeometry(settings: Partial<TypeSettings> = {}): PageGeometry {
  return computePageGeometry({
    window: { width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
    pixelRatio: 3,
    settings: { ...DEFAULT_TYPE_SETTINGS, ...settings },
  });
}
