import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import type { IconName } from '../../../components/iconPaths';
import { LineIcon } from '../../../components/LineIcon';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import { type ListeningMode, setListeningMode } from '../../../store/listeningSlice';

/** The page leaves a fixed height for the bar. */
const MAX_TEXT_SCALE = 1.2;

interface ListeningBarProps {
  mode: Exclude<ListeningMode, 'idle'>;
  icon: IconName;
  status: string;
  detail: string;
  onOpenOptions?(): void;
}

/** children are the mode's controls, between its status and the stop button. */
export function ListeningBar(props: PropsWithChildren<ListeningBarProps>) {
  const { mode, icon, status, detail, onOpenOptions, children } = props;
  const dispatch = useAppDispatch();
  const strings = useStrings(listeningStrings);
  const summaryClasses = 'min-h-touchTarget flex-1 flex-row items-center gap-2.5';
  const summary = (
    <>
      <LineIcon name={icon} size="medium" color="foregroundMuted" />
      <View className="flex-1">
        <Typography font="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {status}
        </Typography>
        <Typography
          variant="caption"
          color="foregroundSubtle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {detail}
        </Typography>
      </View>
    </>
  );

  return (
    <View role="toolbar" aria-label={strings.modes[mode]} className="h-row justify-center px-2">
      <View className="w-full max-w-content flex-row items-center self-center rounded-button border border-divider bg-elevatedBackground py-0.5 pl-3">
        {onOpenOptions ? (
          <RowPressable
            aria-label={`${strings.options}, ${status}, ${detail}`}
            onPress={onOpenOptions}
            className={summaryClasses}
          >
            {summary}
          </RowPressable>
        ) : (
          <View accessible className={summaryClasses}>
            {summary}
          </View>
        )}
        {children}
        <IconButton
          icon="close"
          size="medium"
          color="foregroundMuted"
          label={strings.stopMode[mode]}
          onPress={() => dispatch(setListeningMode('idle'))}
        />
      </View>
    </View>
  );
}
