import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size as sizeTokens, type ToneName, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';

const TILE_SIZES = {
  md: { side: sizeTokens.tile, borderRadius: radius.control, iconSize: 'md' },
  thumbnail: { side: sizeTokens.thumbnail, borderRadius: radius.control, iconSize: 'md' },
  lg: { side: sizeTokens.tileLarge, borderRadius: radius.card, iconSize: 'lg' },
  xl: { side: sizeTokens.emptyStateIcon, borderRadius: radius.pill, iconSize: 'xl' },
} as const;

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, tone = 'info', size = 'md' }: IconTileProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].background;
  const { side, borderRadius, iconSize } = TILE_SIZES[size];
  return (
    <View style={[styles.tile, { width: side, height: side, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={iconSize} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
