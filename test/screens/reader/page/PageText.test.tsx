import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PageText } from '../../../../src/screens/reader/page/PageText';
import { layoutFirstPage } from '../../../lib/typesetting/support/layout';

const HIDDEN = { includeHiddenElements: true };
const FIGURE_MARKUP = '［＃峠の地図（fig1_01.png、横200×縦100）入る］';

async function renderPage(markup: string, figureUri: string | null = null) {
  const page = await layoutFirstPage(markup);
  render(
    <PageText page={page} color="black" mutedColor="grey" getFigureUri={async () => figureUri} />,
  );
  // Lets getFigureUri settle.
  await act(async () => {});
}

test('a column is one Text that ignores the system text size', async () => {
  await renderPage('山道');
  expect(screen.getByTestId('run-body', HIDDEN).props).toMatchObject({
    children: '\n山\n道',
    allowFontScaling: false,
  });
});

test('the glyphs are hidden from the screen reader', async () => {
  await renderPage('峠《とうげ》');
  expect(screen.queryAllByTestId(/^run-/, HIDDEN)).toHaveLength(2);
  expect(screen.queryAllByTestId(/^run-/)).toEqual([]);
});

test('a missing figure shows its description', async () => {
  await renderPage(FIGURE_MARKUP);
  expect(screen.getByText('峠の地図', HIDDEN)).toBeTruthy();
});

test('a figure that cannot be decoded shows its description', async () => {
  await renderPage(FIGURE_MARKUP, 'file:///figure.png');
  fireEvent(screen.getByTestId('page-figure', HIDDEN), 'error');
  expect(screen.getByText('峠の地図', HIDDEN)).toBeTruthy();
});
