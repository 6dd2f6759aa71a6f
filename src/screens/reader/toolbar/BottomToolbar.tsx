import { View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import { ListeningActions } from '../listening/ListeningActions';
import { useReader } from '../ReaderContext';
import { PositionSlider } from './PositionSlider';
import { ToolbarButton } from './ToolbarButton';

export function BottomToolbar() {
  const { openSheet } = useReader();
  const strings = useStrings(readerStrings).toolbar;
  return (
    <View className="w-full max-w-content self-center pb-1 pt-3">
      <PositionSlider />
      <View role="toolbar" className="flex-row px-2">
        <ToolbarButton
          icon="contents"
          label={strings.contents}
          onPress={() => openSheet({ name: 'contents' })}
        />
        <ToolbarButton
          icon="type"
          label={strings.type}
          onPress={() => openSheet({ name: 'type' })}
        />
        <ListeningActions />
      </View>
    </View>
  );
}
