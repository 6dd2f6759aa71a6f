import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { IconName } from '../../../components/iconPaths';
import { LineIcon } from '../../../components/LineIcon';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { lookupStrings } from '../../../i18n/lookup';
import { wordsStrings } from '../../../i18n/words';
import type { SaveOutcome } from '../../../lib/words/types';
import type { Lookup } from '../useLookup';
import { useLookupRecord } from '../useLookupRecord';

interface StatusLine {
  icon: IconName;
  message: string;
  actionLabel: string;
  onPress(): void;
}

function useStatusLine(lookup: Lookup, occurrenceId: string): StatusLine | undefined {
  const navigation = useNavigation();
  const { status } = useStrings(lookupStrings);
  const common = useStrings(commonStrings);
  const { formatCounts, readOnly, usage } = useStrings(wordsStrings);
  const { outcome, isUndone, setIsUndone, retry } = useLookupRecord(lookup, occurrenceId);
  const openPro = () => navigation.navigate('Pro', { feature: 'words' });

  function describeOutcome(result: SaveOutcome): StatusLine {
    switch (result.status) {
      case 'saved': {
        const message = `${status.saved} · ${formatCounts(result.word)}`;
        return {
          icon: 'check',
          message,
          actionLabel: common.undo,
          onPress: () => setIsUndone(true),
        };
      }
      case 'readOnly': {
        const message = `${readOnly} · ${formatCounts(result.word)}`;
        return { icon: 'lock', message, actionLabel: usage.renew, onPress: openPro };
      }
      case 'limitReached':
        return {
          icon: 'lock',
          message: usage.limitReached,
          actionLabel: usage.upgrade,
          onPress: openPro,
        };
      case 'removed':
        return {
          icon: 'undo',
          message: status.notSaved,
          actionLabel: status.save,
          onPress: () => setIsUndone(false),
        };
      case 'failed': {
        const message = isUndone ? status.notUndone : status.notSaved;
        return { icon: 'alert', message, actionLabel: common.retry, onPress: retry };
      }
    }
  }

  return outcome && describeOutcome(outcome);
}

/** Saves the lookup and says what became of it. */
export function SaveStatus({ lookup, occurrenceId }: { lookup: Lookup; occurrenceId: string }) {
  const line = useStatusLine(lookup, occurrenceId);
  return (
    <View className="min-h-touchTarget flex-row items-center gap-1.5 px-gutter">
      {line && (
        <>
          <LineIcon
            name={line.icon}
            size="small"
            color={line.icon === 'check' ? 'accent' : 'foregroundMuted'}
          />
          <Typography
            aria-live="polite"
            variant="caption"
            color="foregroundMuted"
            className="flex-1"
          >
            {line.message}
          </Typography>
          <TextButton
            label={line.actionLabel}
            color={line.icon === 'lock' ? 'accent' : 'foregroundMuted'}
            onPress={line.onPress}
          />
        </>
      )}
    </View>
  );
}
