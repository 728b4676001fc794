import { colord } from 'colord';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../styles/colors';
import type { IconName } from '../../styles/sections';
import { useColors } from '../../styles/theme';
import { Icon } from './Icon';

export interface IconTileProps {
  icon: IconName;
  accent: Accent;
  size?: number;
}

export function IconTile({
  icon,
  accent,
  size = 40,
}: IconTileProps): ReactElement {
  const color = useColors().accents[accent];
  const backgroundColor = colord(color).alpha(0.15).toRgbString();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
