import { memo } from 'react';
import { DrawingLayer } from '../../../components/typeset/DrawingLayer';
import { RunText } from '../../../components/typeset/RunText';
import { layoutOverlays } from '../../../lib/typesetting/layoutOverlays';
import type { OverlayText, Page } from '../../../lib/typesetting/types';

interface PageOverlaysProps {
  page: Page;
  /** In order of priority: a later one is shortened or left out first. */
  glosses: OverlayText[];
  readings: OverlayText[];
  glossColor: string;
  readingColor: string;
}

function PageOverlaysView({ page, glossColor, readingColor, ...overlays }: PageOverlaysProps) {
  return (
    <DrawingLayer>
      {layoutOverlays(page, overlays).map((run, index) => (
        <RunText key={index} run={run} color={run.role === 'gloss' ? glossColor : readingColor} />
      ))}
    </DrawingLayer>
  );
}

/** Draws glosses and added readings beside the text of a page, which does not move. */
export const PageOverlays = memo(PageOverlaysView);
