import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { grammarStrings } from '../../../i18n/grammar';
import type { Word } from '../../../lib/dictionary/types';

/** Explains the printed form: 見えざりき = 見える + negative ず + past き. */
export function InflectionChain({ word }: { word: Word }) {
  const labels = useStrings(grammarStrings).inflections;
  if (word.inflections.length === 0) {
    return null;
  }
  const steps = word.inflections.map(({ id, auxiliary }) =>
    auxiliary ? ` + ${labels[id]}\u00A0(${auxiliary})` : ` + ${labels[id]}`,
  );
  return (
    <Typography color="foregroundMuted">
      <Typography font="mincho">{word.surface}</Typography>
      {' = '}
      <Typography font="mincho">{word.headword}</Typography>
      {steps.join('')}
    </Typography>
  );
}
