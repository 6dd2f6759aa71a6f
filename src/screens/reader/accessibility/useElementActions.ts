import type { ViewProps } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import type { AccessibleText } from '../../../lib/reader/accessibleText';
import type { TurnDirection } from '../../../lib/reader/slides';
import type { Page } from '../../../lib/typesetting/types';
import { useReader } from '../ReaderContext';
import { useRangeActions } from '../selection/useRangeActions';

interface ElementAction {
  name: string;
  label: string;
  run(): void;
}

interface TextElement {
  page: Page;
  text: AccessibleText;
}

/** Returns a function that gives an element the screen reader's equivalent of every page gesture. */
export function useElementActions(): (element?: TextElement) => ViewProps {
  const reader = useReader();
  const { actions: labels, annotations: annotationLabels } = useStrings(readerStrings);
  const { editHighlight } = useRangeActions();

  async function turnAndFocus(direction: TurnDirection) {
    await reader.navigator.turnPage(direction);
    reader.view.setState({ focusedSlide: reader.navigator.getState().current });
  }

  function listTextActions({ page, text }: TextElement): ElementAction[] {
    const { paragraph, start, end } = text;
    const range = { start, end };
    const annotationActions = page.tapTargets
      .filter(({ annotation }) => start <= annotation.end && annotation.start <= end)
      .map(({ annotation }, index) => ({
        name: `annotation${index}`,
        label: `${annotationLabels[annotation.kind]}${index > 0 ? ` ${index + 1}` : ''}`,
        run: () => reader.openSheet({ name: 'annotation', annotation }),
      }));
    return [
      {
        name: 'lookUp',
        label: labels.lookUp,
        run: () => reader.requestWordList({ paragraph, range }),
      },
      { name: 'highlight', label: labels.highlight, run: () => editHighlight(range) },
      ...annotationActions,
    ];
  }

  return element => {
    const actions: ElementAction[] = [
      { name: 'activate', label: labels.toolbar, run: reader.toggleToolbar },
      { name: 'next', label: labels.next, run: () => turnAndFocus('next') },
      { name: 'previous', label: labels.previous, run: () => turnAndFocus('previous') },
      ...(element ? listTextActions(element) : []),
    ];
    return {
      accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
      onAccessibilityAction: ({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
      // Without it, iOS turns a double tap into a touch, which could fall in a tap zone.
      onAccessibilityTap: reader.toggleToolbar,
    };
  };
}
