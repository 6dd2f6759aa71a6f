import { useAppSelector } from '../../hooks/storeHooks';
import { useStrings } from '../../hooks/useStrings';
import { formats } from '../../i18n/formats';
import type { Work } from '../../lib/catalogue/types';
import { estimateMinutes } from '../../lib/catalogue/workFacts';
import { selectDownload } from '../../store/downloadsSlice';

/** A library work's charCount and durationText are null until it is downloaded. */
export function useWorkFacts(work: Work) {
  const { formatDuration } = useStrings(formats);
  const downloadedCharCount = useAppSelector(state => {
    const download = selectDownload(state, work.id);
    return download.status === 'ready' ? download.charCount : null;
  });
  const charCount = work.charCount ?? downloadedCharCount;
  return {
    isDownloaded: downloadedCharCount !== null,
    charCount,
    durationText: charCount === null ? null : formatDuration(estimateMinutes(charCount)),
  };
}
