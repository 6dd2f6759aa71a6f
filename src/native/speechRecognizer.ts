import Voice, { type SpeechErrorEvent } from '@react-native-voice/voice';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type {
  RecognitionListener,
  RecognitionOutcome,
  SpeechRecognizer,
} from '../services/SpeechRecognizer';
import { enqueueAudioTask } from './audioOutput';

const LOCALE = 'ja-JP';

// android.speech.SpeechRecognizer's ERROR_ constants.
const ANDROID_OUTCOMES: Record<string, RecognitionOutcome> = {
  6: 'completed', // SPEECH_TIMEOUT
  7: 'completed', // NO_MATCH
  9: 'denied', // INSUFFICIENT_PERMISSIONS
  12: 'languageMissing', // LANGUAGE_NOT_SUPPORTED
  13: 'languageMissing', // LANGUAGE_UNAVAILABLE
};

// The library's own codes, and those of SFSpeechRecognitionTask's error.
const IOS_OUTCOMES: Record<string, RecognitionOutcome> = {
  not_authorized: 'denied',
  on_device_unavailable: 'languageMissing',
  102: 'languageMissing', // Assets are not installed.
  201: 'languageMissing', // Dictation is disabled.
  1110: 'completed', // No speech was recognized.
  1700: 'denied',
};

function getErrorOutcome({ error }: SpeechErrorEvent): RecognitionOutcome {
  const outcomes = Platform.OS === 'android' ? ANDROID_OUTCOMES : IOS_OUTCOMES;
  // iOS reports a task's error as the message "code/description".
  const code = error?.code === 'recognition_fail' ? error.message?.split('/')[0] : error?.code;
  return outcomes[code ?? ''] ?? 'failed';
}

function setHandlers({ onTranscript, onEnd }: RecognitionListener): void {
  function reportTranscript({ value }: { value?: string[] }): void {
    if (value?.[0]) {
      onTranscript(value[0]);
    }
  }
  Voice.onSpeechError = event => onEnd(getErrorOutcome(event));
  if (Platform.OS === 'android') {
    // onSpeechEnd precedes the final result here, so the result ends the session.
    Voice.onSpeechPartialResults = reportTranscript;
    Voice.onSpeechResults = event => {
      reportTranscript(event);
      onEnd('completed');
    };
  } else {
    // onSpeechResults carries the best transcript of every partial result here.
    Voice.onSpeechResults = reportTranscript;
    Voice.onSpeechEnd = () => onEnd('completed');
  }
}

function startRecognition(listener: RecognitionListener): () => void {
  let isActive = true;

  function cancelRecognition(): void {
    if (isActive) {
      isActive = false;
      // A failure here has no listener left, and the next start replaces the recognizer.
      enqueueAudioTask(() => Voice.destroy()).catch(() => undefined);
    }
  }

  function endRecognition(outcome: RecognitionOutcome): void {
    if (isActive) {
      cancelRecognition();
      listener.onEnd(outcome);
    }
  }

  enqueueAudioTask(() => {
    // The library subscribes the handlers that are set when start is called.
    setHandlers({
      onTranscript: transcript => isActive && listener.onTranscript(transcript),
      onEnd: endRecognition,
    });
    return Voice.start(LOCALE, { REQUEST_PERMISSIONS_AUTO: false });
  }).catch(() => endRecognition('failed'));
  return cancelRecognition;
}

export function createSpeechRecognizer(): SpeechRecognizer {
  return {
    isAvailable: () => Voice.isAvailable(LOCALE).catch(() => false),
    async requestPermission() {
      if (Platform.OS !== 'android') {
        return Voice.requestAuthorization();
      }
      const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
      return result === PermissionsAndroid.RESULTS.GRANTED;
    },
    openPermissionSettings: () => Linking.openSettings(),
    startRecognition,
  };
}
