import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useReaderThemeName } from '../../hooks/useAppTheme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useStrings } from '../../hooks/useStrings';
import { discoverStrings } from '../../i18n/discover';
import type { ScreenProps } from '../../navigation/routes';
import { ThemeScope } from '../../theme/ThemeScope';
import { readerThemes } from '../../theme/tokens';
import { DownloadGate } from './opening/DownloadGate';
import { OpeningMessage } from './opening/OpeningMessage';
import { WorkLoader } from './opening/WorkLoader';
import { ReaderView } from './ReaderView';

export function ReaderScreen({ route }: ScreenProps<'Reader'>) {
  const { workId, passage } = route.params;
  const strings = useStrings(discoverStrings);
  const theme = readerThemes[useReaderThemeName()];
  const isFocused = useIsFocused();
  const work = useCatalogue().getWork(workId);
  return (
    <ThemeScope theme={theme}>
      {isFocused && <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />}
      {work ? (
        <DownloadGate key={workId} work={work}>
          <WorkLoader work={work} passage={passage}>
            <ReaderView />
          </WorkLoader>
        </DownloadGate>
      ) : (
        <OpeningMessage icon="alert" message={strings.notInCatalogue} />
      )}
    </ThemeScope>
  );
}
