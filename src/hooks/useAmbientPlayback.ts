import { useEffect } from 'react';
import { AppState } from 'react-native';
import { startAmbientPlayback } from '../store/listening/ambientPlayback';
import { useAppStore } from './storeHooks';
import { useServices } from './useServices';

/** Plays the chosen ambient sound while the calling component is mounted. */
export function useAmbientPlayback(): void {
  const store = useAppStore();
  const services = useServices();
  useEffect(() => {
    const playback = startAmbientPlayback(store, services);
    const subscription = AppState.addEventListener('change', state =>
      playback.setIsAppActive(state !== 'background'),
    );
    return () => {
      subscription.remove();
      playback.dispose();
    };
  }, [store, services]);
}
