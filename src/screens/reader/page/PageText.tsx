import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingLayer } from '../../../components/typeset/DrawingLayer';
import { RuleLine } from '../../../components/typeset/RuleLine';
import { RunText } from '../../../components/typeset/RunText';
import type { StoredWork } from '../../../lib/document/types';
import type { Page, Rect } from '../../../lib/typesetting/types';
import { PageFigure } from './PageFigure';

/** Relative to the width of the character. */
const NOTE_MARKER_SIZE = 0.16;
const NOTE_MARKER_GAP = 0.05;

interface PageTextProps {
  page: Page;
  color: string;
  mutedColor: string;
  getFigureUri: StoredWork['getFigureUri'];
}

/** A dot at the left of a character that has a note to open. */
function NoteMarker({ rect, color }: { rect: Rect; color: string }) {
  const size = rect.width * NOTE_MARKER_SIZE;
  const frame = {
    left: rect.x - size - rect.width * NOTE_MARKER_GAP,
    top: rect.y + (rect.height - size) / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: color,
  };
  return <View testID="note-marker" style={[styles.marker, frame]} />;
}

function PageTextView({ page, color, mutedColor, getFigureUri }: PageTextProps) {
  return (
    <DrawingLayer testID="page-text">
      {page.runs.map((run, index) => (
        <RunText key={index} run={run} color={color} />
      ))}
      {page.rules.map((rule, index) => (
        <RuleLine key={index} rule={rule} color={color} />
      ))}
      {page.tapTargets.map(({ annotation, rect }, index) =>
        annotation.kind === 'figure' ? (
          <PageFigure
            key={`${index} ${annotation.fileName}`}
            figure={annotation}
            rect={rect}
            mutedColor={mutedColor}
            getFigureUri={getFigureUri}
          />
        ) : (
          <NoteMarker key={index} rect={rect} color={mutedColor} />
        ),
      )}
    </DrawingLayer>
  );
}

/** Draws a laid-out page over a parent that fills the window. */
export const PageText = memo(PageTextView);

const styles = StyleSheet.create({ marker: { position: 'absolute', opacity: 0.7 } });
