import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { logoSize } from '../../theme';
import { LOGO_COLORS } from '../../theme/colors';

export function Logo({ size = 'md' }: { size?: keyof typeof logoSize }): ReactElement {
  return (
    <Svg aria-hidden width={logoSize[size]} height={logoSize[size]} viewBox="0 0 96 96">
      <Rect width="96" height="96" rx="24" fill={LOGO_COLORS.tile} />
      <Path d="M48 80 31 50a19.5 19.5 0 1 1 34 0Z" fill={LOGO_COLORS.pin} />
      <Circle cx="48" cy="41" r="7.5" fill={LOGO_COLORS.dot} />
      <Path
        d="M21 25a32 32 0 0 0 0 32M75 25a32 32 0 0 1 0 32"
        fill="none"
        stroke={LOGO_COLORS.waves}
        strokeWidth="5"
        strokeLinecap="round"
      />
    </Svg>
  );
}
