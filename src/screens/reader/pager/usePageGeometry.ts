import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../hooks/storeHooks';
import { computePageGeometry } from '../../../lib/typesetting/geometry';
import type { TypeSettings } from '../../../lib/typesetting/settings';
import type { PageGeometry } from '../../../lib/typesetting/types';
import type { RootState } from '../../../store/createStore';
import { selectIsListeningBarVisible } from '../../../store/listeningSlice';

/** The height by which the player bar exceeds the running foot that it replaces. */
const LISTENING_BAR_EXCESS = 32;

function selectTypeSettings({ preferences }: RootState): TypeSettings {
  const { typeface, size, lineSpacing, charSpacing, margins, furigana, rubyGloss } = preferences;
  return { typeface, size, lineSpacing, charSpacing, margins, furigana, rubyGloss };
}

/** Its identity changes only when the pages must be cut again. */
export function usePageGeometry(): PageGeometry {
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const settings = useAppSelector(selectTypeSettings, shallowEqual);
  const barInset = useAppSelector(selectIsListeningBarVisible) ? LISTENING_BAR_EXCESS : 0;
  return useMemo(
    () =>
      computePageGeometry({
        window: { width, height },
        insets: { top, right, bottom: bottom + barInset, left },
        pixelRatio: PixelRatio.get(),
        settings,
      }),
    [width, height, top, right, bottom, left, barInset, settings],
  );
}
