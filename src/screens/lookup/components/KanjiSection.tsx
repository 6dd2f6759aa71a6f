import { Fragment } from 'react';
import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { SectionTitle } from '../../../components/SectionTitle';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { lookupStrings } from '../../../i18n/lookup';
import type { KanjiDetails } from '../../../lib/dictionary/types';

const MAX_MEANING_COUNT = 4;
const MAX_KUN_READING_COUNT = 4;

/** Writes さ.げる as さ(げる), and lists a reading once whether or not it is also an affix. */
function formatReadings({ onReadings, kunReadings }: KanjiDetails): string {
  const readings = kunReadings.map(reading => reading.replace(/-/g, '').replace(/\.(.+)/, '($1)'));
  return [...onReadings, ...[...new Set(readings)].slice(0, MAX_KUN_READING_COUNT)].join('・');
}

export function KanjiSection({ kanji }: { kanji: KanjiDetails[] }) {
  const strings = useStrings(lookupStrings).dictionary;
  if (kanji.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={strings.kanji} />
      {kanji.map((details, index) => (
        <Fragment key={index}>
          <View accessible className="min-h-row flex-row items-center gap-3.5 px-gutter py-2">
            <Typography variant="screenTitle" font="mincho" accessibilityLanguage="ja">
              {details.character}
            </Typography>
            <View className="flex-1">
              <Typography>{details.meanings.slice(0, MAX_MEANING_COUNT).join(', ')}</Typography>
              <Typography variant="caption" color="foregroundSubtle">
                {`${formatReadings(details)} · ${strings.formatStrokeCount(details.strokeCount)}`}
              </Typography>
            </View>
          </View>
          <Hairline />
        </Fragment>
      ))}
    </>
  );
}
