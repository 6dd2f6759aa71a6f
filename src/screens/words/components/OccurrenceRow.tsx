import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useStrings } from '../../../hooks/useStrings';
import { formats } from '../../../i18n/formats';
import { joinFacts } from '../../../i18n/joinFacts';
import { wordsStrings } from '../../../i18n/words';
import { getOccurrenceExcerpt } from '../../../lib/words/occurrences';
import type { Occurrence } from '../../../lib/words/types';
import { MarkedExcerpt } from '../../lookup/components/MarkedExcerpt';

interface OccurrenceRowProps {
  occurrence: Occurrence;
  onPress(): void;
}

/** children are a control of their own at the row's end. */
export function OccurrenceRow(props: PropsWithChildren<OccurrenceRowProps>) {
  const { occurrence, onPress, children } = props;
  const work = useCatalogue().getWork(occurrence.workId);
  const { unknownWork } = useStrings(wordsStrings).detail;
  const { formatDate } = useStrings(formats);
  const source = work ? [work.title, work.authorName] : [unknownWork];
  return (
    <>
      <View className="flex-row items-center pr-2.5">
        <RowPressable onPress={onPress} className="flex-1 gap-1 py-3 pl-gutter pr-2.5">
          <MarkedExcerpt excerpt={getOccurrenceExcerpt(occurrence)} />
          <Typography variant="caption" color="foregroundSubtle">
            {joinFacts([...source, formatDate(occurrence.metAt)])}
          </Typography>
        </RowPressable>
        {children}
      </View>
      <Hairline />
    </>
  );
}
