import { Fragment } from 'react';
import { Hairline } from '../../../components/Hairline';
import { LineIcon } from '../../../components/LineIcon';
import { RowPressable } from '../../../components/RowPressable';
import type { Word } from '../../../lib/dictionary/types';
import { summarizeWord } from '../../../lib/words/wordSummary';
import { WordLines } from './WordLines';

interface WordChoicesProps {
  words: Word[];
  onSelect(word: Word): void;
}

export function WordChoices({ words, onSelect }: WordChoicesProps) {
  return words.map((word, index) => (
    <Fragment key={index}>
      <RowPressable
        onPress={() => onSelect(word)}
        className="min-h-row flex-row items-center gap-3 px-gutter py-2"
      >
        <WordLines word={summarizeWord(word)} />
        <LineIcon name="chevronRight" size="medium" color="foregroundSubtle" />
      </RowPressable>
      <Hairline />
    </Fragment>
  ));
}
