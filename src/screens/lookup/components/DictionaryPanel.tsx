import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SectionTitle } from '../../../components/SectionTitle';
import { Typography } from '../../../components/Typography';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useServices } from '../../../hooks/useServices';
import { useStrings } from '../../../hooks/useStrings';
import { lookupStrings } from '../../../i18n/lookup';
import { getWordBreakdown } from '../../../lib/dictionary/wordBreakdown';
import { locatePart } from '../../../lib/words/matchRange';
import type { LookupPanelProps } from '../useLookup';
import { InflectionChain } from './InflectionChain';
import { KanjiSection } from './KanjiSection';
import { LookupSentence } from './LookupSentence';
import { MatchAdjuster } from './MatchAdjuster';
import { OtherCandidates } from './OtherCandidates';
import { SenseList } from './SenseList';
import { WordChoices } from './WordChoices';

export function DictionaryPanel({ lookup }: LookupPanelProps) {
  const { passage, word } = lookup;
  const { dictionary } = useServices();
  const strings = useStrings(lookupStrings);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const { data, isLoading } = useAsyncResult(
    useCallback(() => getWordBreakdown(dictionary, word), [dictionary, word]),
  );
  const { parts, kanji } = data && !isLoading ? data : { parts: [], kanji: [] };

  const breakdown = (
    <>
      {parts.length > 0 && (
        <>
          <SectionTitle title={strings.dictionary.parts} />
          <WordChoices words={parts} onSelect={part => lookup.selectWord(locatePart(word, part))} />
        </>
      )}
      <KanjiSection kanji={kanji} />
    </>
  );

  return (
    <View className="pb-4">
      <View className="gap-2 px-gutter pt-2.5">
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <LookupSentence text={passage.text} range={word} />
          </View>
          <Chip
            label={strings.match.adjust}
            isSelected={isAdjusting}
            onPress={() => setIsAdjusting(!isAdjusting)}
          />
        </View>
        {isAdjusting && <MatchAdjuster lookup={lookup} />}
        <InflectionChain word={word} />
        {word.entry ? (
          <SenseList key={word.entry.id} senses={word.entry.senses} />
        ) : (
          <Typography color="foregroundMuted">{strings.dictionary.noEntry}</Typography>
        )}
      </View>
      {!word.entry && breakdown}
      <OtherCandidates lookup={lookup} />
      {word.entry && breakdown}
    </View>
  );
}
