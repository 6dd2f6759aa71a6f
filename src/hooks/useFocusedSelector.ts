import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { RootState } from '../store/createStore';
import { useAppStore } from './storeHooks';

/**
 * Follows the store only while the screen is focused, so that a covered screen does not render at
 * each page turn or download step. selector must keep its identity between renders.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useAppStore();
  const [value, setValue] = useState(() => selector(store.getState()));
  useFocusEffect(
    useCallback(() => {
      const updateValue = () => setValue(selector(store.getState()));
      updateValue();
      return store.subscribe(updateValue);
    }, [selector, store]),
  );
  return value;
}
