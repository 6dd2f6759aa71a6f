import { useEffect, useState } from 'react';
import { useAppStore } from '../../../hooks/storeHooks';
import { useServices } from '../../../hooks/useServices';
import { containsOffset } from '../../../lib/document/ranges';
import { selectReadingState } from '../../../store/librarySlice';
import { ReadAloudPlayer } from '../../../store/listening/ReadAloudPlayer';
import type { Reader } from '../createReader';
import { useReader } from '../ReaderContext';

/** The saved position is the sentence last heard, so it is used if it is on the visible page. */
function getStartOffset({ navigator }: Reader, savedOffset: number | undefined): number {
  const { current, offset } = navigator.getState();
  const isOnPage = current && savedOffset !== undefined && containsOffset(current, savedOffset);
  return isOnPage ? savedOffset : Math.max(0, offset);
}

/** Starts reading aloud on mount and stops on unmount. Null until then. */
export function useReadAloudPlayer(): ReadAloudPlayer | null {
  const store = useAppStore();
  const services = useServices();
  const reader = useReader();
  const [player, setPlayer] = useState<ReadAloudPlayer | null>(null);

  useEffect(() => {
    const { work, storedWork } = reader;
    const newPlayer = new ReadAloudPlayer({
      store,
      services,
      work,
      storedWork,
      startOffset: getStartOffset(reader, selectReadingState(store.getState(), work.id)?.position),
      onSentence: sentence => reader.setMark('speech', sentence),
      onOffset: reader.followOffset,
      onWorkEnd: reader.showFinished,
    });
    const unsubscribe = reader.subscribeToNavigation(offset => newPlayer.seek(offset));
    setPlayer(newPlayer);
    return () => {
      unsubscribe();
      newPlayer.dispose();
    };
  }, [reader, services, store]);

  return player;
}
