import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { sampleWorks } from '../../../dev/fixtures/sampleCatalogue';
import { SheetHost } from '../../../src/components/SheetHost';
import { SnackbarHost } from '../../../src/components/Snackbar';
import { listWords } from '../../../src/db/wordRepository';
import { ServicesContext } from '../../../src/hooks/useServices';
import { parseMarkup } from '../../../src/lib/aozora/parseWork';
import { createMemoryWork } from '../../../src/lib/document/memoryWork';
import { LookupLayer } from '../../../src/screens/lookup/LookupLayer';
import { createReader } from '../../../src/screens/reader/createReader';
import { ReaderContext } from '../../../src/screens/reader/ReaderContext';
import type { WebViewProps } from '../../../src/services/WebView';
import { createTestApp, type TestAppOptions } from '../../support/createTestApp';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The first test transforms every component.
jest.setTimeout(120_000);

async function renderLayer(markup: string, options?: TestAppOptions) {
  const app = await createTestApp(options);
  const openDictionary = jest.spyOn(app.services.databaseProvider, 'openDictionaryDatabase');
  const document = parseMarkup(`序。\n${markup}`);
  const reader = createReader(sampleWorks[0], {
    storedWork: createMemoryWork(document),
    charCount: document.bodyEnd,
    offset: 0,
    passage: null,
    returnOffset: null,
  });
  render(
    <ServicesContext.Provider value={app.services}>
      <Provider store={app.store}>
        <GestureHandlerRootView>
          <NavigationContainer>
            <SnackbarHost>
              <ReaderContext.Provider value={reader}>
                <SheetHost>
                  <LookupLayer />
                </SheetHost>
              </ReaderContext.Provider>
            </SnackbarHost>
          </NavigationContainer>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext.Provider>,
  );
  const paragraph = document.paragraphs[1];
  const pressFirstWord = () =>
    act(() => reader.requestLookup({ paragraph, offset: paragraph.start }));
  return { app, reader, paragraph, openDictionary, pressFirstWord };
}

test('a screen-reader user looks a word up from the list of its paragraph', async () => {
  const { reader, paragraph } = await renderLayer('雨の町。猫が灯台を待つ。');
  const range = { start: paragraph.start + 4, end: paragraph.start + paragraph.text.length };
  act(() => reader.requestWordList({ paragraph, range }));
  fireEvent.press(await screen.findByText('lighthouse'));
  await screen.findByText('Saved · Once, in 1 book');
  expect(reader.view.getState().marks.lookup).toEqual({ start: 9, end: 11 });
});

test('the author’s reading is shown beside the dictionary’s', async () => {
  const { pressFirstWord } = await renderLayer('灯台《あかり》を待つ。');
  pressFirstWord();
  await screen.findByText(/^Saved/);
  expect(screen.getByText('とうだい')).toBeOnTheScreen();
  expect(screen.getByText('Author’s reading: あかり')).toBeOnTheScreen();
});

test('in Japanese, synonyms come before the English glosses', async () => {
  const { pressFirstWord } = await renderLayer('下人が待つ。', { settings: { locale: 'ja' } });
  pressFirstWord();
  await screen.findByText(/^保存済み/);
  expect(screen.root).toHaveTextContent(/名詞.*類語\s召使い.*person of low rank.*古語/s);
});

test('a dictionary that does not open can be retried', async () => {
  const { openDictionary, pressFirstWord } = await renderLayer('猫が待つ。');
  openDictionary.mockRejectedValueOnce(new Error('Injected open failure'));
  pressFirstWord();
  await screen.findByText('The dictionary could not be opened.');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText(/^Saved/)).toBeOnTheScreen();
});

test('an undone lookup can be saved again, once', async () => {
  const { app, pressFirstWord } = await renderLayer('猫が待つ。');
  pressFirstWord();
  fireEvent.press(await screen.findByText('Undo'));
  fireEvent.press(await screen.findByText('Save'));
  await screen.findByText(/^Saved/);
  expect(await listWords(app.services.userDatabase)).toMatchObject([
    { headword: '猫', meaning: 'cat', occurrenceCount: 1 },
  ]);
});

test('the web view is mounted by its tab, and a failed page offers a retry', async () => {
  const WebView = jest.fn((_props: WebViewProps) => null);
  const { pressFirstWord } = await renderLayer('猫が待つ。', { services: { WebView } });
  pressFirstWord();
  await screen.findByText(/^Saved/);
  expect(WebView).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Web' }));
  const [{ onError, onLoadEnd }] = WebView.mock.calls[0];
  act(onError);
  act(onLoadEnd);
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.queryByText('Needs a connection')).toBeNull();
});
