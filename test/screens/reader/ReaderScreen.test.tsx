import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { createArchiveZip } from '../../../dev/fixtures/sampleFiles';
import { SnackbarHost } from '../../../src/components/Snackbar';
import { listWorkHighlights } from '../../../src/db/highlightRepository';
import { ServicesContext } from '../../../src/hooks/useServices';
import type { Page } from '../../../src/lib/typesetting/types';
import type { StackParams } from '../../../src/navigation/routes';
import { PageText } from '../../../src/screens/reader/page/PageText';
import { ReaderScreen } from '../../../src/screens/reader/ReaderScreen';
import { selectReadingState } from '../../../src/store/librarySlice';
import { createProse } from '../../lib/reader/support';
import { createTestApp } from '../../support/createTestApp';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Without its own memo, so that every render of its parent is counted.
jest.mock('../../../src/screens/reader/page/PageText', () => ({ PageText: jest.fn(() => null) }));
jest.setTimeout(120_000);

const WORK_ID = '900001';
const WAIT_OPTIONS = { timeout: 20_000 };
const Stack = createNativeStackNavigator<StackParams>();

/** Opens a work that is not on the device yet, at its title page or at passage. */
async function renderReader(body: string, passage?: StackParams['Reader']['passage']) {
  const bytes = createArchiveZip(`題\n作者\n\n${body}\n`);
  const app = await createTestApp({
    services: { workSource: { fetchWork: async () => ({ format: 'archiveZip', bytes }) } },
  });
  render(
    <ServicesContext.Provider value={app.services}>
      <Provider store={app.store}>
        <GestureHandlerRootView>
          <SnackbarHost>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen
                  name="Reader"
                  component={ReaderScreen}
                  initialParams={{ workId: WORK_ID, passage }}
                />
              </Stack.Navigator>
            </NavigationContainer>
          </SnackbarHost>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext.Provider>,
  );
  // The page numbers are the last part of opening.
  await screen.findAllByText(/^\d+ \/ \d+$/, { includeHiddenElements: true }, WAIT_OPTIONS);
  return app;
}

/** Performs a screen-reader action on the first element of the page. */
async function performAction(actionName: string): Promise<void> {
  const [element = screen.getByLabelText(/^雨やどりの門、/)] =
    screen.queryAllByTestId('reader-paragraph');
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

beforeEach(() => jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false));

test('a page turn renders only the incoming page', async () => {
  await renderReader(createProse(60));
  await performAction('next');
  await performAction('next');
  const listRenderedPages = () =>
    (PageText as unknown as jest.Mock<null, [{ page: Page }]>).mock.calls.map(([{ page }]) => page);
  const earlierPages = listRenderedPages();
  await performAction('next');
  expect(listRenderedPages().slice(earlierPages.length)).toMatchObject([
    { start: earlierPages.at(-1)?.end },
  ]);
});

test('a saved passage opens in a work that had to be downloaded, and starts no reading', async () => {
  const body = createProse(60);
  const snippet = '40日目の朝';
  const app = await renderReader(body, { offset: body.indexOf(snippet), snippet, length: 4 });
  expect(screen.getAllByTestId('reader-paragraph')[0]).toHaveAccessibleName(/^40日目の朝/);
  expect(screen.getByTestId('range-tint', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(selectReadingState(app.getState(), WORK_ID)).toBeUndefined();
});

describe('with a screen reader', () => {
  test('reader fault: continuous reading turns the pages and skips, repeats and spells out nothing', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
    const body = `${createProse(8)}\n${'峠《とうげ》の雨は、朝まで降り続いた。'.repeat(30)}`;
    await renderReader(body);
    const scrollView = await screen.findByTestId('continuous-pages');
    const spokenLabels: string[] = [];
    const getSlots = () => screen.queryAllByTestId('accessible-slide');
    // The focus enters the last slot, which the system then scrolls into view.
    while (getSlots().length > 0) {
      const nextSlot = getSlots().at(-1)!;
      const elements = within(nextSlot).queryAllByTestId('reader-paragraph');
      spokenLabels.push(...elements.map(element => element.props['aria-label']));
      fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 10_000 } } });
      // Two slots mean that the following page is still loading.
      await waitFor(() => {
        expect(getSlots().length).not.toBe(2);
        expect(getSlots().at(-1) === nextSlot).toBe(false);
      }, WAIT_OPTIONS);
    }
    expect(spokenLabels.join('')).toBe(body.replace(/\s|《.*?》/g, ''));
    expect(screen.getByRole('heading', { name: 'Finished' })).toBeOnTheScreen();
  });

  test('the page-turn action moves the focus to the new page', async () => {
    await renderReader(createProse(20));
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
    await performAction('next');
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1);
  });

  test('activating a paragraph opens the toolbar', async () => {
    await renderReader(createProse(2));
    await performAction('activate');
    expect(screen.getByRole('button', { name: 'Contents' })).toBeOnTheScreen();
  });

  test('the highlight action highlights the paragraph and opens its editor', async () => {
    const { services } = await renderReader('　春が来た。\n　夏が来た。');
    await performAction('next');
    await performAction('highlight');
    expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
    expect(await listWorkHighlights(services.userDatabase, WORK_ID)).toMatchObject([
      { text: '春が来た。' },
    ]);
  });

  test('an editorial note is an action of its paragraph', async () => {
    await renderReader('　雨が止んだ［＃「止んだ」は底本では「止だ」］。');
    await performAction('next');
    await performAction('annotation0');
    expect(await screen.findByText(/底本では「止だ」/)).toBeOnTheScreen();
  });
});
