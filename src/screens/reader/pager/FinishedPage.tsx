import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Hairline } from '../../../components/Hairline';
import { LineIcon } from '../../../components/LineIcon';
import { RowPressable } from '../../../components/RowPressable';
import { Screen, ScreenScrollView } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { StackTitleBar } from '../../../components/TitleBar';
import { Typography } from '../../../components/Typography';
import { WorkSummary } from '../../../components/WorkSummary';
import { useAppStore } from '../../../hooks/storeHooks';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useStrings } from '../../../hooks/useStrings';
import { formats } from '../../../i18n/formats';
import { readerStrings } from '../../../i18n/reader';
import { suggestWorks } from '../../../lib/catalogue/suggestWorks';
import type { Work } from '../../../lib/catalogue/types';
import { estimateMinutes } from '../../../lib/catalogue/workFacts';
import { selectReadingStates } from '../../../store/librarySlice';
import { useReader } from '../ReaderContext';

function useSuggestions(work: Work): Work[] {
  const catalogue = useCatalogue();
  const store = useAppStore();
  return useMemo(() => {
    const excludedWorkIds = selectReadingStates(store.getState()).map(({ workId }) => workId);
    return suggestWorks({ catalogue, work, excludedWorkIds });
  }, [catalogue, store, work]);
}

function SuggestionRow({ work }: { work: Work }) {
  const navigation = useNavigation();
  const { formatDuration } = useStrings(formats);
  const { charCount } = work;
  return (
    <>
      <RowPressable
        testID="suggestion"
        onPress={() => navigation.dispatch(StackActions.push('WorkDetail', { workId: work.id }))}
      >
        <WorkSummary
          work={work}
          caption={charCount === null ? undefined : formatDuration(estimateMinutes(charCount))}
          accessory={<LineIcon name="chevronRight" size="medium" color="foregroundSubtle" />}
        />
      </RowPressable>
      <Hairline />
    </>
  );
}

function FinishedPageView() {
  const { work, turnPage } = useReader();
  const navigation = useNavigation();
  const strings = useStrings(readerStrings).finished;
  const suggestions = useSuggestions(work);
  const openLibrary = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }));
  return (
    <Screen>
      <StackTitleBar />
      <ScreenScrollView>
        <View className="grow items-center justify-center gap-2 px-gutter pb-4">
          <LineIcon name="checkCircle" size="illustration" color="accent" />
          <Typography role="heading" variant="screenTitle">
            {strings.title}
          </Typography>
          <Typography variant="title" font="mincho" numberOfLines={3} className="text-center">
            {work.title}
          </Typography>
          <Typography color="foregroundMuted" className="text-center">
            {work.authorName}
          </Typography>
        </View>
        <SectionTitle title={strings.suggestions} />
        {suggestions.map(suggestion => (
          <SuggestionRow key={suggestion.id} work={suggestion} />
        ))}
        <View className="gap-1 px-gutter pt-6">
          <ActionButton variant="secondary" label={strings.library} onPress={openLibrary} />
          <ActionButton
            variant="plain"
            isCompact
            label={strings.lastPage}
            onPress={() => turnPage('previous')}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

export const FinishedPage = memo(FinishedPageView);
