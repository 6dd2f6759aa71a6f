import { useScrollToTop } from '@react-navigation/native';
import { memo, useDeferredValue, useRef } from 'react';
import { ScrollView } from 'react-native';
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

/** These fill a phone's screen. The others are rendered in the background, after the first frame. */
const FIRST_SECTIONS = SECTIONS.slice(0, 5);

export const DiscoverSections = memo(function Sections() {
  const scrollView = useRef<ScrollView>(null);
  const sections = useDeferredValue(SECTIONS, FIRST_SECTIONS);
  useScrollToTop(scrollView);
  return (
    <ScrollView ref={scrollView} keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
      {sections}
      <BottomSpacer />
    </ScrollView>
  );
});
