import { IconButton } from '../../../components/IconButton';
import { LineIcon } from '../../../components/LineIcon';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { readerStrings } from '../../../i18n/reader';
import { MAX_MARGIN_TEXT_SCALE } from '../pager/RunningHead';
import { useReader } from '../ReaderContext';
import { MarginChip } from './MarginChip';

export function ReturnOffer() {
  const { navigator, setMark } = useReader();
  const { close } = useStrings(commonStrings);
  const strings = useStrings(readerStrings).page;
  return (
    <MarginChip>
      <RowPressable
        onPress={() => {
          setMark('passage', null);
          void navigator.returnToOrigin();
        }}
        className="h-touchTarget flex-row items-center gap-1.5 pl-3"
      >
        <LineIcon name="undo" size="small" color="accent" />
        <Typography
          variant="caption"
          font="semibold"
          color="accent"
          maxFontSizeMultiplier={MAX_MARGIN_TEXT_SCALE}
        >
          {strings.returnToOrigin}
        </Typography>
      </RowPressable>
      <IconButton
        icon="close"
        size="small"
        color="foregroundSubtle"
        label={close}
        onPress={() => navigator.dismissReturnOffer()}
      />
    </MarginChip>
  );
}
