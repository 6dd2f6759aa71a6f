import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useServices } from '../../../hooks/useServices';
import { loadPageAligner, type PageAligner } from '../../../lib/speech/PageAligner';
import { startContinuousRecognition } from '../../../store/listening/continuousRecognition';
import {
  type ListeningPrompt,
  setListeningMode,
  setListeningPrompt,
} from '../../../store/listeningSlice';
import { useNavigatorState, useReader } from '../ReaderContext';

/** Follows the user's voice while isRunning. Returns whether their position has been found. */
export function useReadAlong(isRunning: boolean): boolean {
  const dispatch = useAppDispatch();
  const { speechRecognizer, clock, dictionary } = useServices();
  const reader = useReader();
  const slide = useNavigatorState(state => state.current);
  const pendingAligner = useRef<Promise<PageAligner> | null>(null);
  const [isFollowing, setIsFollowing] = useState(false);

  const stopWithPrompt = useEffectEvent((prompt: ListeningPrompt) => {
    dispatch(setListeningMode('idle'));
    dispatch(setListeningPrompt(prompt));
  });

  const followTranscript = useEffectEvent(async (transcript: string) => {
    const aligner = pendingAligner.current;
    const position = await (await aligner)?.followTranscript(transcript);
    if (position && aligner === pendingAligner.current) {
      setIsFollowing(true);
      reader.setMark('speech', position.sentence);
      if (position.isPageComplete) {
        pendingAligner.current = null;
        reader.turnPage('next');
      }
    }
  });

  useEffect(() => {
    if (slide?.kind === 'title') {
      reader.turnPage('next');
    } else if (slide?.kind === 'text') {
      pendingAligner.current = loadPageAligner(dictionary, reader.storedWork, slide);
      pendingAligner.current.catch(() => stopWithPrompt('failed'));
    }
    return () => {
      pendingAligner.current = null;
    };
  }, [dictionary, reader, slide]);

  useEffect(() => {
    if (isRunning) {
      return startContinuousRecognition({
        speechRecognizer,
        clock,
        onTranscript: transcript =>
          followTranscript(transcript).catch(() => stopWithPrompt('failed')),
        onFailure: outcome => stopWithPrompt(outcome),
      });
    }
  }, [clock, isRunning, speechRecognizer]);

  useEffect(() => () => reader.setMark('speech', null), [reader]);

  return isFollowing;
}
