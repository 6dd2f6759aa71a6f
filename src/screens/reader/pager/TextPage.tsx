import { memo } from 'react';
import type { Page } from '../../../lib/typesetting/types';
import { usePalette } from '../../../theme/ThemeScope';
import { PageGlosses } from '../../lookup/PageGlosses';
import { PageText } from '../page/PageText';
import { useReader } from '../ReaderContext';
import { PageTints } from './PageTints';
import { RunningFoot } from './RunningFoot';
import { RunningHead } from './RunningHead';

function TextPageView({ page }: { page: Page }) {
  const { storedWork } = useReader();
  const palette = usePalette();
  return (
    <>
      <PageTints page={page} />
      <PageText
        page={page}
        color={palette.foreground}
        mutedColor={palette.foregroundSubtle}
        getFigureUri={storedWork.getFigureUri}
      />
      <PageGlosses page={page} />
      <RunningHead page={page} />
      <RunningFoot page={page} />
    </>
  );
}

export const TextPage = memo(TextPageView);
