import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createListeningFakes } from '../../../dev/fakes/listening';
import { createScenario } from '../../../dev/scenario';
import { startContinuousRecognition } from '../../../src/store/listening/continuousRecognition';

function startRecognition() {
  const clock = createFakeClock(0);
  const { speechRecognizer } = createListeningFakes(createScenario(), clock);
  const options = { clock, speechRecognizer, onTranscript: jest.fn(), onFailure: jest.fn() };
  return { ...options, stopRecognition: startContinuousRecognition(options) };
}

test('the transcript continues when the platform ends a session', async () => {
  const { clock, speechRecognizer, onTranscript } = startRecognition();
  speechRecognizer.feedTranscript('雨が');
  speechRecognizer.endSession('completed');
  await clock.advanceTime(1000);
  speechRecognizer.feedTranscript('降る');
  expect(onTranscript).toHaveBeenLastCalledWith('雨が降る');
});

test('stopping between two sessions starts no other', async () => {
  const { clock, speechRecognizer, stopRecognition } = startRecognition();
  speechRecognizer.endSession('completed');
  stopRecognition();
  await clock.advanceTime(1000);
  expect(speechRecognizer.isListening()).toBe(false);
});

test('five consecutive failures end recognition', async () => {
  const { clock, speechRecognizer, onFailure } = startRecognition();
  for (let failureCount = 0; failureCount < 5; failureCount++) {
    expect(speechRecognizer.isListening()).toBe(true);
    speechRecognizer.endSession('failed');
    await clock.advanceTime(1000);
  }
  expect(onFailure.mock.calls).toEqual([['failed']]);
});

test('a revoked permission is not retried', async () => {
  const { clock, speechRecognizer, onFailure } = startRecognition();
  speechRecognizer.endSession('denied');
  await clock.advanceTime(1000);
  expect(onFailure).toHaveBeenCalledWith('denied');
  expect(speechRecognizer.isListening()).toBe(false);
});
