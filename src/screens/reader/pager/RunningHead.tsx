import { View } from 'react-native';
import { LineIcon } from '../../../components/LineIcon';
import { Typography } from '../../../components/Typography';
import { findBookmarksIn } from '../../../lib/reader/bookmarks';
import type { Page } from '../../../lib/typesetting/types';
import { useReader } from '../ReaderContext';
import { useBookmarks } from '../WorkData';
import { getFrameStyle } from './getFrameStyle';

/** The margins have a fixed height. */
export const MAX_MARGIN_TEXT_SCALE = 1.2;

export function RunningHead({ page }: { page: Page }) {
  const { work } = useReader();
  const isBookmarked = findBookmarksIn(useBookmarks(), page).length > 0;
  return (
    <View className="justify-center" style={getFrameStyle(page.geometry.runningHead)}>
      <Typography
        variant="tabLabel"
        font="mincho"
        color="foregroundSubtle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_MARGIN_TEXT_SCALE}
        className="px-6 text-center tracking-widest"
      >
        {work.title}
      </Typography>
      {isBookmarked && (
        <View testID="bookmark-mark" className="absolute -right-3">
          <LineIcon name="bookmark" size="small" color="accent" isFilled />
        </View>
      )}
    </View>
  );
}
