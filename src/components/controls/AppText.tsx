import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Colors } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { type TextVariant, typography } from '../../styles/typography';

export type TextColor = keyof Pick<
  Colors,
  | 'text'
  | 'secondaryText'
  | 'primary'
  | 'onPrimary'
  | 'danger'
  | 'success'
  | 'warning'
>;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
