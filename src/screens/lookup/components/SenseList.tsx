import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';
import { useLanguage, useStrings } from '../../../hooks/useStrings';
import { grammarStrings } from '../../../i18n/grammar';
import { lookupStrings } from '../../../i18n/lookup';
import type { RelatedWord, Sense } from '../../../lib/dictionary/types';

const COLLAPSED_SENSE_COUNT = 4;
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
function SenseText({ sense: { glosses, synonyms, broaderTerms } }: { sense: Sense }) {
  const strings = useStrings(lookupStrings).dictionary;
  const leadsWithJapanese = useLanguage() === 'ja' && synonyms.length + broaderTerms.length > 0;
  return leadsWithJapanese ? (
    <>
      <RelatedWords label={strings.synonyms} words={synonyms} />
      <RelatedWords label={strings.broaderTerms} words={broaderTerms} />
      <Typography color="foregroundMuted">{glosses.join('; ')}</Typography>
    </>
  ) : (
    <Typography variant="heading" font="regular">
      {glosses.join('; ')}
    </Typography>
  );
}

/** A sense shows its tags only where they differ from those of the sense before it. */
export function SenseList({ senses }: { senses: Sense[] }) {
  const strings = useStrings(lookupStrings).dictionary;
  const { partsOfSpeech, usageTags } = useStrings(grammarStrings);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && senses.length > COLLAPSED_SENSE_COUNT + 1;
  const visibleSenses = isCollapsed ? senses.slice(0, COLLAPSED_SENSE_COUNT) : senses;
  const labelsBySense = visibleSenses.map(sense => [
    ...sense.partsOfSpeech.map(partOfSpeech => partsOfSpeech[partOfSpeech]),
    ...sense.tags.map(tag => usageTags[tag]),
  ]);

  return (
    <View className="gap-2">
      {visibleSenses.map((sense, index) => (
        <View key={sense.number} className="gap-2">
          {labelsBySense[index].join() !== labelsBySense[index - 1]?.join() && (
            <View className="mt-1 flex-row flex-wrap gap-1.5">
              {labelsBySense[index].map((label, labelIndex) => (
                <Badge key={labelIndex} label={label} />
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
            <View className="flex-1">
              <SenseText sense={sense} />
            </View>
          </View>
        </View>
      ))}
      {isCollapsed && (
        <View className="items-start">
          <TextButton
            label={strings.showAllSenses(senses.length)}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
    </View>
  );
}
