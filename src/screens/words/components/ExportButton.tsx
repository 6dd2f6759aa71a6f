import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Badge } from '../../../components/Badge';
import { BottomSheet } from '../../../components/BottomSheet';
import { IconButton } from '../../../components/IconButton';
import { MenuRow } from '../../../components/MenuRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { wordsStrings } from '../../../i18n/words';
import type { Occurrence } from '../../../lib/words/types';
import { selectIsPro } from '../../../store/planSlice';
import { shareWordsCsv } from '../../../store/wordThunks';
import { useShareAction } from '../useShareAction';
import { PassagePicker } from './PassagePicker';

const PICKER_HEIGHT_FRACTION = 0.8;

/** Offers the two formats. Without Pro, either leads to the Pro screen. */
export function ExportButton() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const strings = useStrings(wordsStrings).export;
  const { pro } = useStrings(commonStrings);
  const isPro = useAppSelector(selectIsPro);
  const [openSheet, setOpenSheet] = useState<'formats' | 'passages' | null>(null);
  const { startSharing } = useShareAction(() => dispatch(shareWordsCsv()));
  const closeSheet = () => setOpenSheet(null);
  const accessory = isPro ? null : <Badge label={pro} isPremium />;

  function startExport(exportFormat: () => void) {
    closeSheet();
    if (isPro) {
      exportFormat();
    } else {
      navigation.navigate('Pro', { feature: 'export' });
    }
  }

  function openQuoteCard({ workId, passage }: Occurrence) {
    closeSheet();
    navigation.navigate('QuoteCard', { workId, text: passage });
  }

  return (
    <>
      <IconButton icon="share" label={strings.title} onPress={() => setOpenSheet('formats')} />
      <BottomSheet isOpen={openSheet === 'formats'} onClose={closeSheet} title={strings.title}>
        <ScrollView>
          <MenuRow
            icon="contents"
            label={strings.csv}
            description={strings.csvDescription}
            accessory={accessory}
            onPress={() => startExport(startSharing)}
          />
          <MenuRow
            icon="image"
            label={strings.quoteCard}
            description={strings.quoteCardDescription}
            accessory={accessory}
            onPress={() => startExport(() => setOpenSheet('passages'))}
          />
        </ScrollView>
      </BottomSheet>
      <BottomSheet
        isOpen={openSheet === 'passages'}
        onClose={closeSheet}
        title={strings.choosePassage}
        heightFraction={PICKER_HEIGHT_FRACTION}
      >
        <PassagePicker onSelect={openQuoteCard} />
      </BottomSheet>
    </>
  );
}
