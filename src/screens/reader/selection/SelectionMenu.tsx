import { useState } from 'react';
import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { TextButton } from '../../../components/TextButton';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import type { TextRange } from '../../../lib/document/types';
import { getMenuTop } from '../../../lib/reader/selection';
import type { Page } from '../../../lib/typesetting/types';
import { shadows, sizes } from '../../../theme/tokens';
import { ColorPicker } from './ColorPicker';
import { useRangeActions } from './useRangeActions';

/** A longer selection is not a dictionary headword. */
const MAX_LOOKUP_LENGTH = 24;

export function SelectionMenu({ page, selection }: { page: Page; selection: TextRange }) {
  const strings = useStrings(readerStrings).highlight;
  const { addHighlight, editHighlight, lookUpRange, openQuoteCard } = useRangeActions();
  const [height, setHeight] = useState(sizes.row + sizes.touchTarget);
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ top: getMenuTop(page, selection, height) }}
    >
      <View
        role="toolbar"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        className="max-w-full rounded-card border border-divider bg-elevatedBackground"
        style={shadows.card}
      >
        <View className="min-h-row items-center justify-center px-3">
          <ColorPicker onChange={color => addHighlight(selection, color)} />
        </View>
        <Hairline />
        <View className="flex-row flex-wrap justify-around gap-x-4 px-4">
          <TextButton label={strings.note} onPress={() => editHighlight(selection, true)} />
          {selection.end - selection.start <= MAX_LOOKUP_LENGTH && (
            <TextButton label={strings.lookUp} onPress={() => lookUpRange(selection)} />
          )}
          <TextButton label={strings.quoteCard} onPress={() => openQuoteCard(selection)} />
        </View>
      </View>
    </View>
  );
}
