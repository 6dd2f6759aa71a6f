import { Typography } from '../../../components/Typography';
import type { Excerpt } from '../../../lib/words/passages';
import { useTheme } from '../../../theme/ThemeScope';
import { markTints } from '../../../theme/tokens';

export function MarkedExcerpt({ excerpt: { text, start, end } }: { excerpt: Excerpt }) {
  const backgroundColor = useTheme().isDark ? markTints.darkTint : markTints.lightTint;
  return (
    <Typography variant="quotation" color="foregroundMuted" accessibilityLanguage="ja">
      {text.slice(0, start)}
      <Typography variant="quotation" font="minchoBold" style={{ backgroundColor }}>
        {text.slice(start, end)}
      </Typography>
      {text.slice(end)}
    </Typography>
  );
}
