import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { IconName } from '../../styles/sections';
import { useColors } from '../../styles/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
    />
  );
}
