import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { IconButton } from '../../../components/IconButton';
import { SwipeRow, type RowAction } from '../../../components/SwipeRow';
import { WorkSummary } from '../../../components/WorkSummary';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { libraryStrings } from '../../../i18n/library';
import { useShelfActions } from '../useShelfActions';
import { LibraryProgress } from './LibraryProgress';
import { WorkMenuSheet } from './WorkMenuSheet';

interface LibraryRowProps extends ComponentProps<typeof LibraryProgress> {
  onDeleteDownload(workId: string): void;
}

export function LibraryRow({ onDeleteDownload, ...progress }: LibraryRowProps) {
  const { workId, readingState, download } = progress.item;
  const navigation = useNavigation();
  const strings = useStrings(libraryStrings).actions;
  const { moreActions } = useStrings(commonStrings);
  const shelfActions = useShelfActions(workId, readingState?.shelf);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const deleteActions: RowAction[] = download
    ? [
        {
          label: strings.deleteDownload,
          icon: 'trash',
          isDestructive: true,
          onPress: () => onDeleteDownload(workId),
        },
      ]
    : [];
  const detailAction: RowAction = {
    label: strings.details,
    icon: 'info',
    onPress: () => navigation.navigate('WorkDetail', { workId }),
  };

  return (
    <>
      <SwipeRow
        itemId={workId}
        actions={[...shelfActions.slice(0, 1), ...deleteActions]}
        onPress={() => navigation.navigate('Reader', { workId })}
        onLongPress={() => setIsMenuOpen(true)}
        accessory={
          <View className="absolute right-2 top-1">
            <IconButton
              icon="more"
              size="medium"
              color="foregroundSubtle"
              label={moreActions}
              onPress={() => setIsMenuOpen(true)}
            />
          </View>
        }
      >
        <WorkSummary work={progress.work} coverSize="medium" isTitleInset>
          <LibraryProgress {...progress} />
        </WorkSummary>
      </SwipeRow>
      <Hairline />
      <WorkMenuSheet
        title={progress.work.title}
        readingState={readingState}
        actions={[detailAction, ...shelfActions, ...deleteActions]}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
