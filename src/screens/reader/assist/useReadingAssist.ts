import { useNavigation } from '@react-navigation/native';
import { useShowNotice, type Notice } from '../../../components/Snackbar';
import { useAppDispatch, useAppStore } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { useToday } from '../../../hooks/useToday';
import { aiStrings } from '../../../i18n/ai';
import { startReadingAssist, type AssistOutcome } from '../../../store/aiAssistThunks';
import { selectRemainingPageCount, updateAiState } from '../../../store/aiSlice';
import { useCurrentPage } from '../ReaderContext';
import { useAssistQuery } from './usePageAssistance';

/** Switches reading assist for the current page, and tells the user the outcome. */
export function useReadingAssist() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useNavigation();
  const showNotice = useShowNotice();
  const today = useToday();
  const strings = useStrings(aiStrings).assist;
  const { query, isAssisted } = useAssistQuery(useCurrentPage());

  function createNotice(outcome: AssistOutcome): Notice {
    if (outcome === 'limitReached') {
      const onPress = () => navigation.navigate('Pro', { feature: 'readingAssist' });
      return { message: strings.limitReached, action: { label: strings.upgrade, onPress } };
    }
    if (outcome === 'nothingToAdd') {
      return { message: strings.nothingToAdd };
    }
    const count = selectRemainingPageCount(store.getState(), today);
    return {
      message:
        count === null
          ? strings.staysOn
          : `${strings.pageAssisted} · ${strings.remainingPages(count)}`,
    };
  }

  function toggleAssist() {
    if (isAssisted) {
      dispatch(updateAiState({ isAssistOn: false }));
    } else if (query) {
      dispatch(startReadingAssist(query)).then(
        outcome => showNotice(createNotice(outcome)),
        () => showNotice({ message: strings.failed }),
      );
    }
  }

  return { hasPage: query !== null, isAssisted, toggleAssist };
}
