import { Pressable, type PressableProps } from 'react-native';

/** A pressable that dims, for rows, tabs and icons. */
export function RowPressable({ className = '', ...pressableProps }: PressableProps) {
  return (
    <Pressable role="button" className={`active:opacity-60 ${className}`} {...pressableProps} />
  );
}
