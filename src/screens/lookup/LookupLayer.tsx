import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { useStrings } from '../../hooks/useStrings';
import { lookupStrings } from '../../i18n/lookup';
import { createId } from '../../lib/random/createId';
import { useLookupRequest, useReader, useWordListRequest } from '../reader/ReaderContext';
import { PassageWordList } from './components/PassageWordList';
import { LookupContent } from './LookupContent';

/** Gives each request an id, and keeps the last one while its sheet slides away. */
function useLastRequest<Request>(request: Request | null) {
  const [last, setLast] = useState<{ request: Request; id: string }>();
  if (request && request !== last?.request) {
    setLast({ request, id: createId() });
  }
  return last;
}

/** The reader's lookup sheet, and the word list that replaces a long-press for the screen reader. */
export function LookupLayer() {
  const { closeLookup } = useReader();
  const strings = useStrings(lookupStrings);
  const lookupRequest = useLookupRequest();
  const wordListRequest = useWordListRequest();
  const lookup = useLastRequest(lookupRequest);
  const wordList = useLastRequest(wordListRequest);
  return (
    <>
      <BottomSheet
        isOpen={wordListRequest !== null}
        onClose={closeLookup}
        title={strings.wordList.title}
      >
        {wordList && <PassageWordList key={wordList.id} request={wordList.request} />}
      </BottomSheet>
      <BottomSheet isOpen={lookupRequest !== null} onClose={closeLookup} isBackdropClear>
        {lookup && (
          <LookupContent key={lookup.id} request={lookup.request} occurrenceId={lookup.id} />
        )}
      </BottomSheet>
    </>
  );
}
