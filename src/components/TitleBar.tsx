import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../i18n/common';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** The top of a tab. children are its actions. */
export function TabTitleBar({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="min-h-row flex-row items-center pl-gutter pr-2.5">
      <Typography role="heading" variant="screenTitle" numberOfLines={1} className="flex-1">
        {title}
      </Typography>
      {children}
    </View>
  );
}

interface StackTitleBarProps {
  title?: string;
  dismissIcon?: 'back' | 'close';
}

/** The top of a pushed screen. children are its actions. */
export function StackTitleBar({
  title,
  dismissIcon = 'back',
  children,
}: PropsWithChildren<StackTitleBarProps>) {
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  return (
    <View className="min-h-row flex-row items-center px-2.5">
      <IconButton icon={dismissIcon} label={strings[dismissIcon]} onPress={navigation.goBack} />
      <View className="flex-1 px-1">
        {title !== undefined && (
          <Typography role="heading" variant="title" numberOfLines={1}>
            {title}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}
