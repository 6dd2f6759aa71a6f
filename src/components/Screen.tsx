import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A screen's root: clear of the status bar, notches and keyboard, and centred on a tablet. */
export function Screen({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="w-full max-w-content flex-1 self-center">{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Ends scrolling content above the home indicator. Use it as a list's footer. */
export function BottomSpacer() {
  const { bottom } = useSafeAreaInsets();
  return <View className="mt-6" style={{ height: bottom }} />;
}

export function ScreenScrollView({ children }: PropsWithChildren) {
  return (
    <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
      {children}
      <BottomSpacer />
    </ScrollView>
  );
}
