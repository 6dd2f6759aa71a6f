import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ErrorState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useShowNotice } from '../../components/Snackbar';
import { TabStrip } from '../../components/TabStrip';
import { useStrings } from '../../hooks/useStrings';
import { lookupStrings } from '../../i18n/lookup';
import type { LookupRequest } from '../reader/createReader';
import { useReader } from '../reader/ReaderContext';
import { LookupHeader } from './components/LookupHeader';
import { SaveStatus } from './components/SaveStatus';
import { useLookupTabs } from './LookupTabs';
import { useLookup } from './useLookup';

const HEIGHT_FRACTION = 0.52;
/** The height that shows the word, its sentence and its first meanings at the normal text size. */
const MIN_HEIGHT = 380;
const STICKY_TABS = [1];

interface LookupContentProps {
  request: LookupRequest;
  occurrenceId: string;
}

export function LookupContent({ request, occurrenceId }: LookupContentProps) {
  const { closeLookup, setMark } = useReader();
  const strings = useStrings(lookupStrings);
  const showNotice = useShowNotice();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { lookup, hasNoWord, error, reload } = useLookup(request);
  const tabs = useLookupTabs();
  const [tabId, setTabId] = useState(tabs[0].id);
  const {
    Panel,
    Footer,
    heightFraction = HEIGHT_FRACTION,
  } = tabs.find(tab => tab.id === tabId) ?? tabs[0];
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    const { offset, range: pressedRange = { start: offset, end: offset + 1 } } = request;
    setMark('lookup', lookup?.range ?? pressedRange);
    return () => setMark('lookup', null);
  }, [lookup, request, setMark]);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [lookup, tabId]);

  useEffect(() => {
    if (hasNoWord) {
      closeLookup();
      showNotice({ message: strings.noWord });
    }
  }, [closeLookup, hasNoWord, showNotice, strings]);

  // The sheet shrinks this height to what the window and the keyboard leave.
  const height = Math.max(windowHeight * heightFraction, MIN_HEIGHT * fontScale);
  return (
    <View className="shrink" style={{ height }}>
      {lookup && (
        <ScrollView
          ref={scrollView}
          stickyHeaderIndices={STICKY_TABS}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
        >
          <View>
            <LookupHeader lookup={lookup} />
            <SaveStatus lookup={lookup} occurrenceId={occurrenceId} />
          </View>
          {/* ScrollView takes over the style of a sticky child, so the colour is one level down. */}
          <View>
            <View className="bg-elevatedBackground">
              <TabStrip
                options={tabs.map(({ id, label }) => ({ value: id, label }))}
                value={tabId}
                onChange={setTabId}
              />
            </View>
          </View>
          <Panel lookup={lookup} selectTab={setTabId} />
        </ScrollView>
      )}
      {lookup && Footer && <Footer />}
      {error && <ErrorState message={strings.failed} onRetry={reload} />}
      {!lookup && !error && <SkeletonRows rowCount={3} />}
    </View>
  );
}
