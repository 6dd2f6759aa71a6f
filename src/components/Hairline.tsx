import { View } from 'react-native';

/** The divider between rows, inset by the screen gutter. */
export function Hairline() {
  return <View className="mx-gutter h-px bg-divider" />;
}
