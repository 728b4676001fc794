import type { ReactElement } from 'react';
import { TextWidget } from 'react-native-android-widget';
import { fontFamilies } from '../styles/typography';
import type { WidgetTheme } from './widgetTheme';

const MIN_FONT_SIZE = 11;

const VARIANTS = {
  counter: { fontSize: 28, fontFamily: fontFamilies.bold, color: 'text' },
  title: { fontSize: 17, fontFamily: fontFamilies.bold, color: 'text' },
  label: { fontSize: 14, fontFamily: fontFamilies.bold, color: 'text' },
  caption: {
    fontSize: 13,
    fontFamily: fontFamilies.semiBold,
    color: 'secondaryText',
  },
} as const;

interface WidgetTextProps {
  theme: WidgetTheme;
  variant: keyof typeof VARIANTS;
  text: string;
}

export function WidgetText({
  theme,
  variant,
  text,
}: WidgetTextProps): ReactElement {
  const { fontSize, fontFamily, color } = VARIANTS[variant];
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{
        fontFamily,
        fontSize: Math.max(Math.round(fontSize * theme.scale), MIN_FONT_SIZE),
        color: theme[color],
      }}
    />
  );
}
