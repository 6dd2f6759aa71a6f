import { useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { createOptions } from '../../../components/options';
import { TabStrip } from '../../../components/TabStrip';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import { useSheet } from '../useSheet';
import { BookmarkList } from './BookmarkList';
import { ChapterList } from './ChapterList';
import { HighlightList } from './HighlightList';

const HEIGHT_FRACTION = 0.8;
const LISTS = { chapters: ChapterList, bookmarks: BookmarkList, highlights: HighlightList };

export function ContentsSheet() {
  const { isOpen, onClose } = useSheet('contents');
  const { tabs } = useStrings(readerStrings).contents;
  const [tab, setTab] = useState<keyof typeof LISTS>('chapters');
  const List = LISTS[tab];
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} heightFraction={HEIGHT_FRACTION}>
      <TabStrip options={createOptions(tabs)} value={tab} onChange={setTab} />
      <View className="flex-1 overflow-hidden">
        <List />
      </View>
    </BottomSheet>
  );
}
