import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useRef, type ReactElement } from 'react';
import { BottomSpacer } from '../../../components/Screen';
import { AuthorsSection, CollectionSection } from './CatalogueSections';
import { ContinueReading, RecentlyViewed } from './PersonalSections';
import { EarlierPicks, TodaysBook } from './TodaysBook';

const SECTIONS = [
  <TodaysBook key="today" />,
  <ContinueReading key="continue" />,
  <RecentlyViewed key="viewed" />,
  <EarlierPicks key="earlier" />,
  <CollectionSection key="tenMinutes" collectionId="tenMinutes" layout="rows" />,
  <CollectionSection key="mostRead" collectionId="mostRead" layout="covers" />,
  <AuthorsSection key="authors" />,
  <CollectionSection key="children" collectionId="children" layout="covers" />,
  <CollectionSection key="poetry" collectionId="poetry" layout="rows" />,
  <CollectionSection key="library" collectionId="library" layout="covers" />,
];

const renderSection = ({ item }: { item: ReactElement }) => item;
const getSectionKey = (section: ReactElement) => String(section.key);

/** A virtualized list, so that launch renders only the sections on screen. */
export const DiscoverSections = memo(function Sections() {
  const listRef = useRef<FlashListRef<ReactElement>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={SECTIONS}
      renderItem={renderSection}
      keyExtractor={getSectionKey}
      getItemType={getSectionKey}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={BottomSpacer}
    />
  );
});
