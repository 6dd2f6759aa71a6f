import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../i18n/common';
import { selectSaveFailure, setSaveFailure } from '../store/saveFailureSlice';
import { shadows, sizes } from '../theme/tokens';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

const MESSAGE_DURATION_MS = 4000;
export const ACTION_DURATION_MS = 7000;

export interface Notice {
  message: string;
  action?: { label: string; onPress(): void };
}

const ShowNoticeContext = createContext<((notice: Notice) => void) | null>(null);

function Snackbar({ notice, onDismiss }: { notice: Notice; onDismiss(): void }) {
  const { message, action } = notice;
  return (
    <View
      role="alert"
      className="min-h-button w-full max-w-content flex-row items-center gap-4 self-center rounded-button bg-snackbar px-4"
      style={shadows.card}
    >
      <Typography color="onSnackbar" className="flex-1 py-3">
        {message}
      </Typography>
      {action && (
        <TextButton
          label={action.label}
          color="snackbarAction"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** It stays mounted, because KeyboardAvoidingView ignores a keyboard that opened before it mounted. */
function SnackbarArea({ children }: PropsWithChildren) {
  const { bottom, left, right } = useSafeAreaInsets();
  // Above the tab bar and the reader's foot.
  const marginBottom = bottom + sizes.row + sizes.gutter / 2;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      className="absolute inset-0 justify-end px-4"
    >
      <View pointerEvents="box-none" style={{ marginBottom, marginLeft: left, marginRight: right }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Shows one notice at a time, including every failed save. */
export function SnackbarHost({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const strings = useStrings(commonStrings);
  const saveFailure = useAppSelector(selectSaveFailure);
  const [notice, setNotice] = useState<Notice | null>(null);

  useEffect(() => {
    if (saveFailure) {
      setNotice({ message: strings.saveFailures[saveFailure] });
      dispatch(setSaveFailure(null));
    }
  }, [dispatch, saveFailure, strings]);

  useEffect(() => {
    if (!notice) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(notice.message);
    const durationMs = notice.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timeout = setTimeout(() => setNotice(null), durationMs);
    return () => clearTimeout(timeout);
  }, [notice]);

  return (
    <ShowNoticeContext.Provider value={setNotice}>
      {children}
      <SnackbarArea>
        {notice && <Snackbar notice={notice} onDismiss={() => setNotice(null)} />}
      </SnackbarArea>
    </ShowNoticeContext.Provider>
  );
}

export function useShowNotice(): (notice: Notice) => void {
  const showNotice = useContext(ShowNoticeContext);
  if (!showNotice) {
    throw new Error('useShowNotice requires a SnackbarHost ancestor');
  }
  return showNotice;
}
