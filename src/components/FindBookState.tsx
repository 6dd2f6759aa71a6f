import { StackActions, useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState';
import type { IconName } from './iconPaths';
import { useStrings } from '../hooks/useStrings';
import { libraryStrings } from '../i18n/library';

/** An empty state whose next action is Discover. */
export function FindBookState({ icon, message }: { icon: IconName; message: string }) {
  const navigation = useNavigation();
  const strings = useStrings(libraryStrings);
  const openDiscover = () =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Discover' }));
  return (
    <EmptyState
      icon={icon}
      message={message}
      action={{ label: strings.findBook, onPress: openDiscover }}
    />
  );
}
