import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../../hooks/useBackButton';
import type { PageGeometry } from '../../../lib/typesetting/types';
import { ListeningLayer } from '../listening/ListeningLayer';
import { getFrameStyle } from '../pager/getFrameStyle';
import { useNavigatorState, useReader, useViewState } from '../ReaderContext';
import { MatchStepper } from '../search/MatchStepper';
import { BottomToolbar } from './BottomToolbar';
import { ReturnOffer } from './ReturnOffer';
import { TopToolbar } from './TopToolbar';

/** The controls over the page: both toolbars, the return offer, the match stepper and the player bar. */
export function ReaderChrome({ geometry }: { geometry: PageGeometry }) {
  const { hideToolbar } = useReader();
  const insets = useSafeAreaInsets();
  const isFinished = useNavigatorState(state => state.current?.kind === 'finished');
  const isToolbarVisible = useViewState(state => state.isToolbarVisible) && !isFinished;
  const hasReturnOffer = useNavigatorState(state => state.returnOffset !== null) && !isFinished;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  useBackButton(isToolbarVisible, hideToolbar);

  return (
    <>
      {hasReturnOffer && !isToolbarVisible && (
        <View
          className="items-center justify-center bg-background"
          style={getFrameStyle(geometry.runningHead)}
        >
          <ReturnOffer />
        </View>
      )}
      {isToolbarVisible && (
        <View
          className="absolute inset-x-0 top-0 border-b border-divider bg-elevatedBackground"
          style={[sideInsets, { paddingTop: insets.top }]}
        >
          <TopToolbar />
        </View>
      )}
      <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0">
        {isToolbarVisible ? hasReturnOffer && <ReturnOffer /> : <MatchStepper />}
        <View
          pointerEvents={isToolbarVisible ? 'auto' : 'box-none'}
          className={`border-t ${isToolbarVisible ? 'border-divider bg-elevatedBackground' : 'border-transparent bg-transparent'}`}
          style={[sideInsets, { paddingBottom: insets.bottom }]}
        >
          <ListeningLayer />
          {isToolbarVisible && <BottomToolbar />}
        </View>
      </View>
    </>
  );
}
