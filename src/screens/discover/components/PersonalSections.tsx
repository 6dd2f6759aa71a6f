import { View } from 'react-native';
import { ProgressTrack } from '../../../components/ProgressTrack';
import { RowPressable } from '../../../components/RowPressable';
import { SectionTitle } from '../../../components/SectionTitle';
import { TextButton } from '../../../components/TextButton';
import { WorkSummary } from '../../../components/WorkSummary';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { useShowUndoNotice } from '../../../hooks/useShowUndoNotice';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { discoverStrings } from '../../../i18n/discover';
import { getWorks } from '../../../lib/catalogue/editions';
import type { Work } from '../../../lib/catalogue/types';
import type { RootState } from '../../../store/createStore';
import { saveViewedWorkIds, selectViewedWorkIds } from '../../../store/discoverSlice';
import { selectReadingStates } from '../../../store/librarySlice';
import { useWorkFacts } from '../useWorkFacts';
import { CoverRow } from './CoverRow';

function selectCurrentReadingState(state: RootState) {
  return selectReadingStates(state).find(
    ({ shelf, position }) => shelf === 'reading' || (shelf === 'daily' && position > 0),
  );
}

function ProgressRow({ work, percent }: { work: Work; percent: number }) {
  const strings = useStrings(discoverStrings);
  const { isDownloaded } = useWorkFacts(work);
  const { openReader, openWorkDetail } = usePushScreen();
  const caption = strings.formatPercentRead(Math.floor(percent));
  return (
    <RowPressable onPress={() => (isDownloaded ? openReader : openWorkDetail)(work.id)}>
      <WorkSummary work={work} caption={caption}>
        <View className="mt-1.5">
          <ProgressTrack fraction={percent / 100} label={caption} />
        </View>
      </WorkSummary>
    </RowPressable>
  );
}

export function ContinueReading() {
  const catalogue = useCatalogue();
  const strings = useStrings(discoverStrings);
  const readingState = useFocusedSelector(selectCurrentReadingState);
  const work = readingState && catalogue.getWork(readingState.workId);
  if (!work) {
    return null;
  }
  return (
    <>
      <SectionTitle title={strings.continueReading} />
      <ProgressRow work={work} percent={readingState.percent} />
    </>
  );
}

export function RecentlyViewed() {
  const dispatch = useAppDispatch();
  const strings = useStrings(discoverStrings);
  const { clear } = useStrings(commonStrings);
  const showUndoNotice = useShowUndoNotice();
  const workIds = useFocusedSelector(selectViewedWorkIds);
  const works = getWorks(useCatalogue(), workIds);

  function clearWorks() {
    dispatch(saveViewedWorkIds([]));
    showUndoNotice(strings.recentlyViewedCleared, () => dispatch(saveViewedWorkIds(workIds)));
  }

  if (works.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={strings.recentlyViewed}>
        <TextButton label={clear} onPress={clearWorks} />
      </SectionTitle>
      <CoverRow works={works} />
    </>
  );
}
