import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { MAP_SYMBOL_OUTLINE_COLOR, mapSize } from '../theme/map';

interface SymbolProps {
  color: string;
}

/** Its tip is at the middle of the bottom edge. */
export function PinSymbol({ color }: SymbolProps): ReactElement {
  return (
    <Svg width={mapSize.pin} height={mapSize.pin} viewBox="0 0 48 48">
      <Path
        d="M24 47S9 30.5 9 20a15 15 0 0 1 30 0c0 10.5-15 27-15 27Z"
        fill={color}
        stroke={MAP_SYMBOL_OUTLINE_COLOR}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={24} cy={20} r={6} fill={MAP_SYMBOL_OUTLINE_COLOR} />
    </Svg>
  );
}

export function PositionSymbol({ color }: SymbolProps): ReactElement {
  return (
    <Svg width={mapSize.position} height={mapSize.position} viewBox="0 0 32 32">
      <Circle cx={16} cy={16} r={16} fill={color} opacity={0.2} />
      <Circle
        cx={16}
        cy={16}
        r={7}
        fill={color}
        stroke={MAP_SYMBOL_OUTLINE_COLOR}
        strokeWidth={3}
      />
    </Svg>
  );
}
