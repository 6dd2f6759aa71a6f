import { ScrollView } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import { useSheet } from '../useSheet';
import { FigureViewer } from './FigureViewer';

const FIGURE_HEIGHT_FRACTION = 0.9;

/** An enlarged figure, an editorial note or the description of an uncoded character. */
export function AnnotationSheet() {
  const strings = useStrings(readerStrings).annotations;
  const { request, ...sheetProps } = useSheet('annotation');
  if (!request) {
    return null;
  }
  const { annotation } = request;
  return annotation.kind === 'figure' ? (
    <BottomSheet
      {...sheetProps}
      title={annotation.description || strings.figure}
      heightFraction={FIGURE_HEIGHT_FRACTION}
    >
      <FigureViewer figure={annotation} />
    </BottomSheet>
  ) : (
    <BottomSheet {...sheetProps} title={strings[annotation.kind]}>
      <ScrollView contentContainerClassName="px-gutter pb-6">
        <Typography variant="quotation" selectable accessibilityLanguage="ja-JP">
          {annotation.text}
        </Typography>
      </ScrollView>
    </BottomSheet>
  );
}
