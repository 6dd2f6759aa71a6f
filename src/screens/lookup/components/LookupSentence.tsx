import { useState } from 'react';
import { View } from 'react-native';
import { RowPressable } from '../../../components/RowPressable';
import { useStrings } from '../../../hooks/useStrings';
import { lookupStrings } from '../../../i18n/lookup';
import type { TextRange } from '../../../lib/document/types';
import { createExcerpt, MAX_PASSAGE_LENGTH } from '../../../lib/words/passages';
import { MarkedExcerpt } from './MarkedExcerpt';

/** Two lines on a phone, which leaves room for the meaning. */
const COLLAPSED_LENGTH = 36;

/** Repeats the sentence that the sheet may cover. A long one expands when it is pressed. */
export function LookupSentence({ text, range }: { text: string; range: TextRange }) {
  const strings = useStrings(lookupStrings);
  const [isExpanded, setIsExpanded] = useState(false);
  const fullExcerpt = createExcerpt(text, range, MAX_PASSAGE_LENGTH);
  if (fullExcerpt.text.length <= COLLAPSED_LENGTH) {
    return (
      <View className="min-h-touchTarget justify-center">
        <MarkedExcerpt excerpt={fullExcerpt} />
      </View>
    );
  }
  return (
    <RowPressable
      aria-expanded={isExpanded}
      accessibilityHint={strings.match.expandSentence}
      onPress={() => setIsExpanded(!isExpanded)}
      className="min-h-touchTarget justify-center"
    >
      <MarkedExcerpt
        excerpt={isExpanded ? fullExcerpt : createExcerpt(text, range, COLLAPSED_LENGTH)}
      />
    </RowPressable>
  );
}
