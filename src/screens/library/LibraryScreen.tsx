import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { createOptions } from '../../components/options';
import { Screen } from '../../components/Screen';
import { TabStrip } from '../../components/TabStrip';
import { TabTitleBar } from '../../components/TitleBar';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../i18n/common';
import { historyStrings } from '../../i18n/history';
import { libraryStrings } from '../../i18n/library';
import { LibraryList } from './components/LibraryList';
import type { LibrarySegment } from './libraryItems';

export function LibraryScreen() {
  const navigation = useNavigation();
  const strings = useStrings(libraryStrings);
  const [segment, setSegment] = useState<LibrarySegment>('reading');
  return (
    <Screen>
      <TabTitleBar title={useStrings(commonStrings).tabs.Library}>
        <IconButton
          icon="highlighter"
          label={strings.highlights.title}
          onPress={() => navigation.navigate('Highlights')}
        />
        <IconButton
          icon="history"
          label={useStrings(historyStrings).title}
          onPress={() => navigation.navigate('History')}
        />
      </TabTitleBar>
      <TabStrip options={createOptions(strings.segments)} value={segment} onChange={setSegment} />
      <LibraryList segment={segment} />
    </Screen>
  );
}
