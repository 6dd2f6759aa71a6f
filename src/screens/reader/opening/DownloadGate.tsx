import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { BookCover } from '../../../components/BookCover';
import { ProgressTrack } from '../../../components/ProgressTrack';
import { Screen, ScreenScrollView } from '../../../components/Screen';
import { TextButton } from '../../../components/TextButton';
import { StackTitleBar } from '../../../components/TitleBar';
import { Typography } from '../../../components/Typography';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { discoverStrings } from '../../../i18n/discover';
import { readerStrings } from '../../../i18n/reader';
import type { Work } from '../../../lib/catalogue/types';
import { selectDownload } from '../../../store/downloadsSlice';
import { cancelDownload, downloadWork } from '../../../store/downloadsThunks';
import { OpeningMessage } from './OpeningMessage';

function DownloadProgress({ work, fraction }: { work: Work; fraction: number }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { cancel } = useStrings(commonStrings);
  const { inProgress } = useStrings(discoverStrings).download;
  return (
    <Screen>
      <StackTitleBar title={work.title} />
      <ScreenScrollView>
        <View className="grow items-center justify-center gap-3">
          <BookCover work={work} size="detail" />
          <View className="mt-4 w-48">
            <ProgressTrack fraction={fraction} label={inProgress} isAccented />
          </View>
          <Typography color="foregroundMuted">{inProgress}</Typography>
          <TextButton
            label={cancel}
            onPress={() => {
              navigation.goBack();
              void dispatch(cancelDownload(work.id));
            }}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

/** Shows children once the work is on the device, and downloads it if it is not. */
export function DownloadGate({ work, children }: PropsWithChildren<{ work: Work }>) {
  const dispatch = useAppDispatch();
  const { retry } = useStrings(commonStrings);
  const strings = useStrings(discoverStrings).download;
  const { notDownloaded } = useStrings(readerStrings);
  const download = useAppSelector(state => selectDownload(state, work.id));
  const [isStartPending, setIsStartPending] = useState(download.status !== 'ready');

  useEffect(() => {
    if (isStartPending) {
      void dispatch(downloadWork(work.id));
      setIsStartPending(false);
    }
  }, [dispatch, isStartPending, work.id]);

  const onPress = () => setIsStartPending(true);
  if (download.status === 'ready') {
    return children;
  }
  if (download.status === 'downloading' || isStartPending) {
    const fraction = download.status === 'downloading' ? download.progress : 0;
    return <DownloadProgress work={work} fraction={fraction} />;
  }
  if (download.status === 'none') {
    return (
      <OpeningMessage
        title={work.title}
        icon="download"
        message={notDownloaded}
        action={{ label: strings.start, onPress }}
      />
    );
  }
  return (
    <OpeningMessage
      title={work.title}
      icon="alert"
      message={strings.failures[download.reason]}
      action={{ label: download.reason === 'corrupt' ? strings.again : retry, onPress }}
    />
  );
}
