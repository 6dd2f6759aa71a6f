import { useShowNotice } from '../components/Snackbar';
import { listeningStrings } from '../i18n/listening';
import { speakWord } from '../store/listeningThunks';
import { useAppDispatch } from './storeHooks';
import { useStrings } from './useStrings';

/** Returns a function that speaks a word's reading, and tells the user if it cannot. */
export function useSpeakWord(): (reading: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const strings = useStrings(listeningStrings);
  const showNotice = useShowNotice();
  return async reading => {
    const outcome = await dispatch(speakWord(reading));
    if (outcome === 'noVoice' || outcome === 'failed') {
      showNotice({
        message: outcome === 'noVoice' ? strings.voice.missingNotice : strings.speechFailed,
      });
    }
  };
}
