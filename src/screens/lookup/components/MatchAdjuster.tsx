import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { lookupStrings } from '../../../i18n/lookup';
import { adjustRange, type RangeChange, type RangeEdge } from '../../../lib/words/matchRange';
import type { Lookup } from '../useLookup';

/** Moves either end of the match by one character. */
export function MatchAdjuster({ lookup: { passage, word, selectRange } }: { lookup: Lookup }) {
  const strings = useStrings(lookupStrings).match;

  function renderButton(edge: RangeEdge, change: RangeChange) {
    const range = adjustRange(passage.text, word, { edge, change });
    return (
      <IconButton
        icon={change === 'extend' ? 'plus' : 'minus'}
        size="medium"
        label={strings[edge][change]}
        isDisabled={range === null}
        onPress={() => range && selectRange(range)}
      />
    );
  }

  return (
    <View className="flex-row items-center rounded-button bg-mutedBackground">
      {renderButton('start', 'extend')}
      {renderButton('start', 'shorten')}
      <Typography
        testID="matched-text"
        aria-live="polite"
        variant="title"
        font="mincho"
        accessibilityLanguage="ja"
        className="flex-1 text-center"
      >
        {word.surface}
      </Typography>
      {renderButton('end', 'shorten')}
      {renderButton('end', 'extend')}
    </View>
  );
}
