import { useState } from 'react';
import { LineIcon } from '../../../components/LineIcon';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { lookupStrings } from '../../../i18n/lookup';
import type { Word } from '../../../lib/dictionary/types';
import type { Lookup } from '../useLookup';
import { ReadingEditor } from './ReadingEditor';
import { WordHeading } from './WordHeading';

export function LookupHeader({ lookup: { word, selectRange } }: { lookup: Lookup }) {
  const strings = useStrings(lookupStrings).reading;
  const [editedWord, setEditedWord] = useState<Word | null>(null);
  const isEditing = editedWord === word;

  function applyReading(reading: string) {
    setEditedWord(null);
    if (reading !== word.reading) {
      selectRange(word, reading);
    }
  }

  return (
    <>
      <WordHeading word={word}>
        {!isEditing && (
          <RowPressable
            aria-label={word.reading ? strings.formatEditLabel(word.reading) : strings.add}
            onPress={() => setEditedWord(word)}
            className="min-h-touchTarget min-w-touchTarget shrink flex-row items-center gap-1.5"
          >
            <Typography variant="heading" font="regular" color="foregroundMuted" className="shrink">
              {word.reading || strings.add}
            </Typography>
            <LineIcon name="edit" size="small" color="foregroundSubtle" />
          </RowPressable>
        )}
        {word.authorReading !== null && (
          <Typography color="foregroundMuted" className="shrink">
            {strings.formatAuthorReading(word.authorReading)}
          </Typography>
        )}
      </WordHeading>
      {isEditing && (
        <ReadingEditor
          initialReading={word.reading}
          onApply={applyReading}
          onCancel={() => setEditedWord(null)}
        />
      )}
    </>
  );
}
