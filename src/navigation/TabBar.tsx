import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import type { IconName } from '../components/iconPaths';
import { LineIcon } from '../components/LineIcon';
import { RowPressable } from '../components/RowPressable';
import { Typography } from '../components/Typography';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../i18n/common';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Discover: 'compass',
  Library: 'shelf',
  Words: 'words',
  Settings: 'settings',
};

const MAX_LABEL_SCALE = 1.3;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const strings = useStrings(commonStrings);
  return (
    <View
      className="border-t border-divider bg-background"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'foregroundSubtle';
          const selectTab = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <RowPressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={selectTab}
              className="min-h-button flex-1 items-center justify-center gap-0.5 pt-1.5"
            >
              <LineIcon name={TAB_ICONS[name]} color={color} />
              <Typography
                variant="tabLabel"
                font={isSelected ? 'semibold' : 'regular'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {strings.tabs[name]}
              </Typography>
            </RowPressable>
          );
        })}
      </View>
    </View>
  );
}
