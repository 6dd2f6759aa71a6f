import { IconButton } from '../../../components/IconButton';
import { SwitchRow } from '../../../components/MenuRow';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { useToday } from '../../../hooks/useToday';
import { aiStrings } from '../../../i18n/ai';
import { selectRemainingPageCount } from '../../../store/aiSlice';
import { selectIsAiSupported } from '../../../store/deviceSlice';
import { useReader } from '../ReaderContext';
import { useReadingAssist } from './useReadingAssist';

/** The top toolbar's shortcut. It hides the toolbar, which would cover the result. */
export function AssistButton() {
  const { hideToolbar } = useReader();
  const strings = useStrings(aiStrings).assist;
  const isAiSupported = useAppSelector(selectIsAiSupported);
  const { hasPage, isAssisted, toggleAssist } = useReadingAssist();
  return (
    isAiSupported && (
      <IconButton
        icon="explain"
        label={isAssisted ? strings.turnOff : strings.title}
        color={isAssisted ? 'accent' : 'foreground'}
        isDisabled={!hasPage}
        onPress={() => {
          hideToolbar();
          toggleAssist();
        }}
      />
    )
  );
}

/** The type sheet's row, which also says what reading assist does and how much of it is left. */
export function AssistRow() {
  const strings = useStrings(aiStrings).assist;
  const today = useToday();
  const isAiSupported = useAppSelector(selectIsAiSupported);
  const remainingCount = useAppSelector(state => selectRemainingPageCount(state, today));
  const { hasPage, isAssisted, toggleAssist } = useReadingAssist();
  return (
    isAiSupported &&
    hasPage && (
      <SwitchRow
        label={strings.title}
        description={
          remainingCount === null
            ? strings.description
            : `${strings.description} · ${strings.remainingPages(remainingCount)}`
        }
        isOn={isAssisted}
        onChange={toggleAssist}
      />
    )
  );
}
