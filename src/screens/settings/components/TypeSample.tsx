import { useCallback, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useReaderThemeName } from '../../../hooks/useAppTheme';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { parseMarkup } from '../../../lib/aozora/parseWork';
import { createMemoryWork } from '../../../lib/document/memoryWork';
import { computePageGeometry } from '../../../lib/typesetting/geometry';
import { Paginator } from '../../../lib/typesetting/Paginator';
import { selectPreferences } from '../../../store/preferencesSlice';
import { readerThemes } from '../../../theme/tokens';
import { PageText } from '../../reader/page/PageText';

const SAMPLE_MARKUP = `　雨の上がった縁側《えんがわ》で、古い本の頁《ページ》をめくる。紙の匂《にお》いと一緒に、百年前の誰かの声が立ちのぼってくる。
「もう少しだけ」と呟《つぶや》いて、私は栞《しおり》を挟《はさ》むのをやめた。庭の紫陽花《あじさい》から雫《しずく》が落ちて、遠くで夕方の鐘が鳴りはじめた。`;
const SAMPLE_HEIGHT = 230;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const getFigureUri = async () => null;

/** A small page, set by the reader's own typesetter with the current settings. */
export function TypeSample() {
  const settings = useAppSelector(selectPreferences);
  const { palette } = readerThemes[useReaderThemeName()];
  const [width, setWidth] = useState(0);
  const { data: page } = useAsyncResult(
    useCallback(async () => {
      if (width === 0) {
        return null;
      }
      const window = { width, height: SAMPLE_HEIGHT };
      const geometry = computePageGeometry({
        window,
        insets: NO_INSETS,
        pixelRatio: PixelRatio.get(),
        settings,
      });
      const work = createMemoryWork(parseMarkup(SAMPLE_MARKUP));
      return new Paginator({ work, geometry, anchorOffset: 0 }).getPageAt(0);
    }, [settings, width]),
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="mx-gutter mb-4 overflow-hidden rounded-card border border-divider"
      style={{ height: SAMPLE_HEIGHT, backgroundColor: palette.background }}
    >
      {page && (
        <PageText
          page={page}
          color={palette.foreground}
          mutedColor={palette.foregroundSubtle}
          getFigureUri={getFigureUri}
        />
      )}
    </View>
  );
}
