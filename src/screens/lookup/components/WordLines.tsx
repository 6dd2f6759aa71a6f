import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useLanguage } from '../../../hooks/useStrings';
import type { WordSummary } from '../../../lib/words/types';
import { formatMeaning } from '../../../lib/words/wordSummary';

/** A row's headword, reading and one line of meaning. children follow them. */
export function WordLines({ word, children }: PropsWithChildren<{ word: WordSummary }>) {
  const meaning = formatMeaning(word, useLanguage());
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Typography variant="statement" font="mincho" accessibilityLanguage="ja" className="shrink">
          {word.headword}
        </Typography>
        {word.reading !== '' && word.reading !== word.headword && (
          <Typography color="foregroundMuted" accessibilityLanguage="ja" className="shrink">
            {word.reading}
          </Typography>
        )}
      </View>
      {meaning !== '' && <Typography numberOfLines={1}>{meaning}</Typography>}
      {children}
    </View>
  );
}
