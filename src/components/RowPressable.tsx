import { Platform, Pressable, type PressableProps } from 'react-native';

/** A pressable that dims, for rows, tabs and icons. */
export function RowPressable({ className = '', role = 'button', ...props }: PressableProps) {
  // iOS has no trait for a tab, which VoiceOver would therefore read as plain text.
  const platformRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  return <Pressable role={platformRole} className={`active:opacity-60 ${className}`} {...props} />;
}
