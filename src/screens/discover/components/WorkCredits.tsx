import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { LineIcon } from '../../../components/LineIcon';
import { RowPressable } from '../../../components/RowPressable';
import { SectionTitle } from '../../../components/SectionTitle';
import { Typography } from '../../../components/Typography';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useStrings } from '../../../hooks/useStrings';
import { discoverStrings } from '../../../i18n/discover';
import type { Work } from '../../../lib/catalogue/types';

const MAX_SINGLE_LINE_LENGTH = 14;

/** Moves the closing parenthetical of a long edition to its own line, rather than wrapping inside it. */
function breakBeforePublisher(edition: string): string {
  return edition.length > MAX_SINGLE_LINE_LENGTH ? edition.replace(/（[^（]+）$/, '\n$&') : edition;
}

function CreditRow({
  label,
  value,
  children,
}: PropsWithChildren<{ label: string; value: string }>) {
  const isNarrow = useIsNarrow();
  return (
    <>
      <View accessible className="min-h-touchTarget flex-row items-center gap-2 px-gutter py-3">
        <View className={`flex-1 ${isNarrow ? 'flex-col' : 'flex-row items-center gap-5'}`}>
          <Typography color="foregroundSubtle">{label}</Typography>
          <Typography className={isNarrow ? '' : 'flex-1 text-right'}>{value}</Typography>
        </View>
        {children}
      </View>
      <Hairline />
    </>
  );
}

export function WorkCredits({ work }: { work: Work }) {
  const strings = useStrings(discoverStrings).credits;
  const openUrl = useOpenUrl();
  const provider = strings[work.source];
  const inputter = work.source === 'library' ? strings.machineRead : work.inputter;
  return (
    <>
      <SectionTitle title={strings.title} />
      <CreditRow label={strings.sourceEdition} value={breakBeforePublisher(work.sourceEdition)} />
      {work.translator !== '' && <CreditRow label={strings.translator} value={work.translator} />}
      <CreditRow label={strings.inputter} value={inputter || strings.notRecorded} />
      {work.source === 'archive' && (
        <CreditRow label={strings.proofreader} value={work.proofreader || strings.notRecorded} />
      )}
      <RowPressable role="link" onPress={() => openUrl(work.cardUrl)}>
        <CreditRow label={provider.label} value={provider.name}>
          <LineIcon name="external" size="small" color="foregroundSubtle" />
        </CreditRow>
      </RowPressable>
    </>
  );
}
