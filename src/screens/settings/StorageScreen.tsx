import { useState } from 'react';
import { View } from 'react-native';
import { DecisionSheet } from '../../components/DecisionSheet';
import { Hairline } from '../../components/Hairline';
import { MenuRow } from '../../components/MenuRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackTitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../i18n/common';
import { formatByteCount } from '../../i18n/formats';
import { libraryStrings } from '../../i18n/library';
import { settingsStrings } from '../../i18n/settings';
import { selectDownloads } from '../../store/downloadsSlice';
import { deleteDownload } from '../../store/downloadsThunks';
import { selectReadingStates } from '../../store/librarySlice';
import { listLibraryItems, sumByteCounts, type LibraryItem } from '../library/libraryItems';

function DeleteDownloadsRow({ label, items }: { label: string; items: LibraryItem[] }) {
  const dispatch = useAppDispatch();
  const strings = useStrings(settingsStrings);
  const { formatDownloadTotal } = useStrings(libraryStrings);
  const [isConfirming, setIsConfirming] = useState(false);
  const total = formatDownloadTotal(items.length, formatByteCount(sumByteCounts(items)));

  async function deleteDownloads() {
    for (const { workId } of items) {
      await dispatch(deleteDownload(workId));
    }
  }

  return (
    <>
      <MenuRow
        icon="trash"
        label={label}
        description={total}
        accessory={null}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <DecisionSheet
        isOpen={isConfirming}
        title={label}
        message={strings.formatDeleteMessage(total)}
        confirmLabel={useStrings(commonStrings).delete}
        isDestructive
        onConfirm={deleteDownloads}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function StorageScreen() {
  const strings = useStrings(settingsStrings);
  const readingStates = useAppSelector(selectReadingStates);
  const items = listLibraryItems('downloaded', readingStates, useAppSelector(selectDownloads));
  const finishedItems = items.filter(({ readingState }) => readingState?.shelf === 'finished');

  return (
    <Screen>
      <StackTitleBar title={strings.storage} />
      <ScreenScrollView>
        <View className="px-gutter pb-5 pt-3">
          <Typography variant="caption" font="semibold" color="foregroundSubtle">
            {strings.downloadedBooks}
          </Typography>
          <Typography variant="figure">{formatByteCount(sumByteCounts(items))}</Typography>
          <Typography color="foregroundMuted" className="mt-2">
            {strings.storageNote}
          </Typography>
        </View>
        <Hairline />
        {finishedItems.length > 0 && (
          <DeleteDownloadsRow label={strings.deleteFinished} items={finishedItems} />
        )}
        {items.length > 0 && <DeleteDownloadsRow label={strings.deleteAll} items={items} />}
      </ScreenScrollView>
    </Screen>
  );
}
