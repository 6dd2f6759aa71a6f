import { View } from 'react-native';
import { SheetHost } from '../../components/SheetHost';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../i18n/common';
import { OpeningMessage } from './opening/OpeningMessage';
import { PageSkeleton } from './opening/PageSkeleton';
import { Pager } from './pager/Pager';
import { usePageGeometry } from './pager/usePageGeometry';
import { usePagination } from './pager/usePagination';
import { useNavigatorState, useReader } from './ReaderContext';
import { ReaderLayers } from './ReaderLayers';
import { SelectionLayer } from './selection/SelectionLayer';
import { ReaderChrome } from './toolbar/ReaderChrome';
import { useProgressRecording } from './useProgressRecording';
import { WorkDataProvider } from './WorkData';

/** The open work: its pages, and the controls and sheets over them. */
export function ReaderView() {
  const { work } = useReader();
  const strings = useStrings(commonStrings);
  const geometry = usePageGeometry();
  const repaginate = usePagination(geometry);
  const hasSlide = useNavigatorState(state => state.current !== null);
  const hasFailed = useNavigatorState(state => state.hasFailed);
  useProgressRecording();

  if (hasFailed) {
    const action = { label: strings.retry, onPress: repaginate };
    return (
      <OpeningMessage
        title={work.title}
        icon="alert"
        message={strings.loadFailed}
        action={action}
      />
    );
  }
  if (!hasSlide) {
    return <PageSkeleton />;
  }
  return (
    <WorkDataProvider>
      <SheetHost>
        <View className="flex-1 overflow-hidden bg-background">
          <Pager geometry={geometry} />
          <SelectionLayer />
          <ReaderChrome geometry={geometry} />
        </View>
        <ReaderLayers />
      </SheetHost>
    </WorkDataProvider>
  );
}
