import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Typography } from '../../../components/Typography';
import { useLanguage, useStrings } from '../../../hooks/useStrings';
import { grammarStrings } from '../../../i18n/grammar';
import { lookupStrings } from '../../../i18n/lookup';
import type { RelatedWord, Sense } from '../../../lib/dictionary/types';
import { ShowAllButton } from './ShowAllButton';

const COLLAPSED_COUNT = 4;
const MAX_RELATED_WORD_COUNT = 5;

function RelatedWords({ label, words }: { label: string; words: RelatedWord[] }) {
  if (words.length === 0) {
    return null;
  }
  const texts = words.slice(0, MAX_RELATED_WORD_COUNT).map(word => word.text);
  return (
    <Typography variant="heading" font="regular">
      <Typography variant="caption" color="foregroundSubtle">{`${label}　`}</Typography>
      {texts.join('、')}
    </Typography>
  );
}

/** In Japanese, synonyms and broader terms lead and the English glosses follow. */
function SenseText({ sense: { glosses, synonyms, broaderTerms, tags } }: { sense: Sense }) {
  const strings = useStrings(lookupStrings).dictionary;
  const { usageTags } = useStrings(grammarStrings);
  const leadsWithJapanese = useLanguage() === 'ja' && synonyms.length + broaderTerms.length > 0;
  return (
    <View className="flex-1">
      {leadsWithJapanese && (
        <>
          <RelatedWords label={strings.synonyms} words={synonyms} />
          <RelatedWords label={strings.broaderTerms} words={broaderTerms} />
        </>
      )}
      <Typography
        variant={leadsWithJapanese ? 'body' : 'heading'}
        font="regular"
        color={leadsWithJapanese ? 'foregroundMuted' : 'foreground'}
      >
        {glosses.join('; ')}
        <Typography variant="caption" color="foregroundSubtle">
          {tags.map(tag => ` · ${usageTags[tag]}`).join('')}
        </Typography>
      </Typography>
    </View>
  );
}

/** Parts of speech are shown only where they differ from those of the sense before. */
export function SenseList({ senses }: { senses: Sense[] }) {
  const labels = useStrings(grammarStrings).partsOfSpeech;
  const [isExpanded, setIsExpanded] = useState(false);
  // A button that hides one sense would save no space.
  const isCollapsed = !isExpanded && senses.length > COLLAPSED_COUNT + 1;
  return (
    <View className="gap-2">
      {(isCollapsed ? senses.slice(0, COLLAPSED_COUNT) : senses).map((sense, index) => (
        <View key={sense.number} className="gap-2">
          {sense.partsOfSpeech.join() !== senses[index - 1]?.partsOfSpeech.join() && (
            <View className="mt-1 flex-row flex-wrap gap-1.5">
              {sense.partsOfSpeech.map(partOfSpeech => (
                <Badge key={partOfSpeech} label={labels[partOfSpeech]} />
              ))}
            </View>
          )}
          <View className="flex-row items-baseline gap-1.5">
            {senses.length > 1 && (
              <Typography
                color="foregroundSubtle"
                className="min-w-4"
              >{`${index + 1}.`}</Typography>
            )}
            <SenseText sense={sense} />
          </View>
        </View>
      ))}
      {isCollapsed && <ShowAllButton count={senses.length} onPress={() => setIsExpanded(true)} />}
    </View>
  );
}
