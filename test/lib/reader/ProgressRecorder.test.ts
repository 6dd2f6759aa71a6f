import { countPageCharacters } from '../../../src/lib/reader/pageText';
import { ProgressRecorder } from '../../../src/lib/reader/ProgressRecorder';
import { createWork } from '../../support/works';
import { createProse, getCurrentPage, openNavigator } from './support';

const work = createWork(createProse(100));

async function startRecording({ offset = 0, isVisiting = false } = {}) {
  const navigator = await openNavigator(work, offset);
  const output = {
    recordPosition: jest.fn(),
    recordPageRead: jest.fn(),
    recordFinished: jest.fn(),
  };
  const recorder = new ProgressRecorder(output, isVisiting);
  const clock = { now: 0 };
  recorder.setIsActive(true, clock.now);
  navigator.subscribeToEvents(event => recorder.handleEvent(event, clock.now));
  return { navigator, output, recorder, clock };
}

test('a forward turn reports the page that was left and saves the new position', async () => {
  const { navigator, output, clock } = await startRecording();
  const page = getCurrentPage(navigator);
  clock.now = 30_000;
  await navigator.turnPage('next');
  expect(output.recordPageRead.mock.calls).toEqual([
    [{ charCount: countPageCharacters(page), durationMs: 30_000 }],
  ]);
  expect(output.recordPosition.mock.calls).toEqual([[page.end]]);
});

test('inactive time does not count', async () => {
  const { navigator, output, recorder, clock } = await startRecording();
  recorder.setIsActive(false, 10_000);
  recorder.setIsActive(true, 500_000);
  clock.now = 505_000;
  await navigator.turnPage('next');
  expect(output.recordPageRead.mock.calls[0][0].durationMs).toBe(15_000);
});

test('a jump and a backward turn save the position but report no reading', async () => {
  const { navigator, output } = await startRecording();
  await navigator.jumpTo(2_000);
  await navigator.turnPage('previous');
  expect(output.recordPosition).toHaveBeenCalledTimes(2);
  expect(output.recordPageRead).not.toHaveBeenCalled();
});

test('a saved passage moves the position only when the user reads on', async () => {
  const { navigator, output } = await startRecording({ offset: 2_000, isVisiting: true });
  await navigator.turnPage('previous');
  expect(output.recordPosition).not.toHaveBeenCalled();
  await navigator.turnPage('next');
  expect(output.recordPosition).toHaveBeenCalledTimes(1);
});

test('a visit to a search match and a followed offset save nothing', async () => {
  const { navigator, output } = await startRecording();
  await navigator.followOffset(1_000);
  await navigator.jumpTo(2_000, 'visit');
  expect(output.recordPosition).not.toHaveBeenCalled();
});

test('the turn past the last page finishes the work', async () => {
  const { navigator, output } = await startRecording({ offset: work.index.textEnd });
  await navigator.turnPage('next');
  expect(output.recordFinished).toHaveBeenCalledTimes(1);
  expect(output.recordPosition).not.toHaveBeenCalled();
});
