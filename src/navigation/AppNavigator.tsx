import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { SheetHost } from '../components/SheetHost';
import { AuthorScreen } from '../screens/discover/AuthorScreen';
import { CollectionScreen } from '../screens/discover/CollectionScreen';
import { WorkDetailScreen } from '../screens/discover/WorkDetailScreen';
import { HighlightsScreen } from '../screens/library/HighlightsScreen';
import { HistoryScreen } from '../screens/library/HistoryScreen';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProScreen } from '../screens/settings/ProScreen';
import { ReadingDefaultsScreen } from '../screens/settings/ReadingDefaultsScreen';
import { StorageScreen } from '../screens/settings/StorageScreen';
import { QuoteCardScreen } from '../screens/words/QuoteCardScreen';
import { WordDetailScreen } from '../screens/words/WordDetailScreen';
import { useTheme } from '../theme/ThemeScope';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const renderScreenLayout = ({ children }: PropsWithChildren) => <SheetHost>{children}</SheetHost>;

export function AppNavigator() {
  const { isDark, palette } = useTheme();
  const colors = { ...DefaultTheme.colors, background: palette.background };
  return (
    <NavigationContainer theme={{ ...DefaultTheme, dark: isDark, colors }}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="WorkDetail" component={WorkDetailScreen} />
        <Stack.Screen name="Author" component={AuthorScreen} />
        <Stack.Screen name="Collection" component={CollectionScreen} />
        {/* The next-page swipe has the direction of iOS's back gesture. */}
        <Stack.Screen name="Reader" component={ReaderScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="WordDetail" component={WordDetailScreen} />
        <Stack.Screen name="QuoteCard" component={QuoteCardScreen} />
        <Stack.Screen name="Highlights" component={HighlightsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen
          name="Pro"
          component={ProScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="ReadingDefaults" component={ReadingDefaultsScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
