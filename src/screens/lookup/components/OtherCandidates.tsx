import { useState } from 'react';
import { SectionTitle } from '../../../components/SectionTitle';
import { useStrings } from '../../../hooks/useStrings';
import { lookupStrings } from '../../../i18n/lookup';
import type { Lookup } from '../useLookup';
import { ShowAllButton } from './ShowAllButton';
import { WordChoices } from './WordChoices';

const COLLAPSED_COUNT = 2;

export function OtherCandidates({ lookup }: { lookup: Lookup }) {
  const strings = useStrings(lookupStrings).dictionary;
  const [isExpanded, setIsExpanded] = useState(false);
  const words = lookup.candidates.filter(candidate => candidate !== lookup.word);
  const visibleWords = isExpanded ? words : words.slice(0, COLLAPSED_COUNT);
  if (words.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={strings.otherCandidates}>
        {visibleWords.length < words.length && (
          <ShowAllButton count={words.length} onPress={() => setIsExpanded(true)} />
        )}
      </SectionTitle>
      <WordChoices words={visibleWords} onSelect={lookup.selectWord} />
    </>
  );
}
