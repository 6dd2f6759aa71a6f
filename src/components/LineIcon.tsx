import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../theme/ThemeScope';
import { iconSizes, type ColorToken } from '../theme/tokens';
import { ICON_PATHS, type IconName } from './iconPaths';

interface LineIconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorToken;
  isFilled?: boolean;
}

export function LineIcon({ name, size = 'large', color = 'foreground', isFilled }: LineIconProps) {
  const stroke = usePalette()[color];
  return (
    <Svg width={iconSizes[size]} height={iconSizes[size]} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        stroke={stroke}
        strokeWidth={size === 'illustration' ? 1.2 : 1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill={isFilled ? stroke : 'none'}
      />
    </Svg>
  );
}
