import { AccessibilityInfo, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { ProgressTrack } from '../../../components/ProgressTrack';
import { Typography } from '../../../components/Typography';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { discoverStrings } from '../../../i18n/discover';
import type { Work } from '../../../lib/catalogue/types';
import { selectIsOnline } from '../../../store/deviceSlice';
import { recordWorkView } from '../../../store/discoverSlice';
import { selectDownload } from '../../../store/downloadsSlice';
import { cancelDownload, downloadWork } from '../../../store/downloadsThunks';
import { moveToShelf, selectReadingState } from '../../../store/librarySlice';

interface DownloadControlProps {
  work: Work;
  /** A compact form that opens the reader as soon as the download is ready. */
  isShortcut?: boolean;
}

function DownloadProgress({
  work,
  isShortcut,
  fraction,
}: DownloadControlProps & { fraction: number }) {
  const dispatch = useAppDispatch();
  const { inProgress } = useStrings(discoverStrings).download;
  const { cancel } = useStrings(commonStrings);
  const height = isShortcut ? 'min-h-touchTarget' : 'min-h-button';
  return (
    <View className={`flex-row items-center rounded-button bg-mutedBackground pl-4 pr-1 ${height}`}>
      <View className="flex-1 gap-1 py-1.5">
        <Typography variant="caption" font="semibold" color="foregroundMuted">
          {`${inProgress} ${Math.floor(fraction * 100)}%`}
        </Typography>
        <ProgressTrack fraction={fraction} label={inProgress} isAccented />
      </View>
      <IconButton
        icon="close"
        size="medium"
        color="foregroundMuted"
        label={cancel}
        onPress={() => dispatch(cancelDownload(work.id))}
      />
    </View>
  );
}

function ReadButton({ work, isShortcut, onRead }: DownloadControlProps & { onRead(): void }) {
  const dispatch = useAppDispatch();
  const strings = useStrings(discoverStrings);
  const isFinished = useAppSelector(
    state => selectReadingState(state, work.id)?.shelf === 'finished',
  );
  const isStarted = useAppSelector(state => Boolean(selectReadingState(state, work.id)?.position));
  const firstLabel = isShortcut ? strings.download.startAndRead : strings.download.read;
  const label = isStarted ? strings.continueReading : firstLabel;

  function readAgain() {
    void dispatch(moveToShelf(work.id, 'reading'));
    onRead();
  }

  return isFinished ? (
    <ActionButton label={strings.download.readAgain} isCompact={isShortcut} onPress={readAgain} />
  ) : (
    <ActionButton label={label} isCompact={isShortcut} onPress={onRead} />
  );
}

/** A work's main action: Download, its progress or failure, then Read. */
export function DownloadControl(props: DownloadControlProps) {
  const { work, isShortcut } = props;
  const dispatch = useAppDispatch();
  const strings = useStrings(discoverStrings).download;
  const { retry } = useStrings(commonStrings);
  const { openReader } = usePushScreen();
  const download = useAppSelector(state => selectDownload(state, work.id));
  const isOnline = useAppSelector(selectIsOnline);

  function startReading() {
    dispatch(recordWorkView(work.id));
    openReader(work.id);
  }

  async function startDownload() {
    const isReady = await dispatch(downloadWork(work.id));
    if (isReady && isShortcut) {
      startReading();
    } else if (isReady) {
      AccessibilityInfo.announceForAccessibility(strings.ready);
    }
  }

  if (download.status === 'ready') {
    return <ReadButton {...props} onRead={startReading} />;
  }
  if (download.status === 'downloading') {
    return <DownloadProgress {...props} fraction={download.progress} />;
  }
  const failureReason = download.status === 'failed' ? download.reason : null;
  const firstLabel = isShortcut ? strings.startAndRead : strings.start;
  const retryLabel = failureReason === 'corrupt' ? strings.again : retry;
  return (
    <View className="gap-2">
      <ActionButton
        label={failureReason ? retryLabel : firstLabel}
        icon={isShortcut ? undefined : 'download'}
        isCompact={isShortcut}
        onPress={startDownload}
      />
      {failureReason && (
        <Typography role="alert" color="error" className="text-center">
          {strings.failures[failureReason]}
        </Typography>
      )}
      {!isOnline && !isShortcut && (
        <Typography variant="caption" color="foregroundSubtle" className="text-center">
          {strings.offlineHint}
        </Typography>
      )}
    </View>
  );
}
