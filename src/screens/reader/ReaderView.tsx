import { View } from 'react-native';
import { SheetHost } from '../../components/SheetHost';
import { OpeningFailure } from './opening/OpeningMessage';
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
  const geometry = usePageGeometry();
  const repaginate = usePagination(geometry);
  const hasSlide = useNavigatorState(state => state.current !== null);
  const hasFailed = useNavigatorState(state => state.hasFailed);
  useProgressRecording();

  if (hasFailed) {
    return <OpeningFailure title={work.title} onRetry={repaginate} />;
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
