import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { CollectionId } from '../lib/catalogue/types';
import type { StackParams } from '../navigation/routes';

/** Pushes even onto a screen of the same name, so that Back retraces a chain of related works. */
export function usePushScreen() {
  const navigation = useNavigation();

  function pushScreen<Name extends keyof StackParams>(name: Name, params: StackParams[Name]) {
    // After the first tap of a double tap, this screen is no longer focused.
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      navigation.dispatch(StackActions.push(name, params));
    }
  }

  return {
    openWorkDetail: (workId: string) => pushScreen('WorkDetail', { workId }),
    openReader: (workId: string, passage?: StackParams['Reader']['passage']) =>
      pushScreen('Reader', { workId, passage }),
    openAuthor: (authorId: string) => pushScreen('Author', { authorId }),
    openCollection: (collectionId: CollectionId) => pushScreen('Collection', { collectionId }),
  };
}
