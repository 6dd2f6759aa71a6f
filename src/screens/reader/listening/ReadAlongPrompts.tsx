import { DecisionSheet } from '../../../components/DecisionSheet';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useServices } from '../../../hooks/useServices';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { listeningStrings } from '../../../i18n/listening';
import { selectListening, setListeningPrompt } from '../../../store/listeningSlice';
import { startReadAlong } from '../../../store/listeningThunks';

const PROMPTS = ['denied', 'languageMissing', 'failed'] as const;

export function ReadAlongPrompts() {
  const dispatch = useAppDispatch();
  const { speechRecognizer } = useServices();
  const strings = useStrings(listeningStrings).readAlong;
  const retryLabel = useStrings(commonStrings).retry;
  const openPrompt = useAppSelector(state => selectListening(state).prompt);

  return PROMPTS.map(prompt => (
    <DecisionSheet
      key={prompt}
      {...strings.prompts[prompt]}
      isOpen={prompt === openPrompt}
      confirmLabel={prompt === 'denied' ? strings.openSettings : retryLabel}
      cancelLabel={strings.notNow}
      onConfirm={() =>
        prompt === 'denied' ? speechRecognizer.openPermissionSettings() : dispatch(startReadAlong())
      }
      onClose={() => dispatch(setListeningPrompt(null))}
    />
  ));
}
