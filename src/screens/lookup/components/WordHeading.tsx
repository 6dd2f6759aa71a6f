import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Typography } from '../../../components/Typography';
import { useSpeakWord } from '../../../hooks/useSpeakWord';
import { useStrings } from '../../../hooks/useStrings';
import { lookupStrings } from '../../../i18n/lookup';
import type { WordKey } from '../../../lib/words/types';

const MAX_LARGE_HEADWORD_LENGTH = 7;

/** A headword with its speak button. children follow the headword and show its reading. */
export function WordHeading({ word, children }: PropsWithChildren<{ word: WordKey }>) {
  const { headword, reading } = word;
  const strings = useStrings(lookupStrings);
  const speakWord = useSpeakWord();
  return (
    <View className="flex-row items-start pl-gutter pr-2.5">
      <View className="min-h-touchTarget flex-1 flex-row flex-wrap items-center gap-x-3">
        <Typography
          role="heading"
          variant={headword.length > MAX_LARGE_HEADWORD_LENGTH ? 'statement' : 'figure'}
          font="mincho"
          accessibilityLanguage="ja"
          className="shrink"
        >
          {headword}
        </Typography>
        {children}
      </View>
      <IconButton
        icon="speaker"
        color="foregroundMuted"
        label={strings.speak}
        onPress={() => speakWord(reading || headword)}
      />
    </View>
  );
}
