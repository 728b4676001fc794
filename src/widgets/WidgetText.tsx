import type { ReactElement } from 'react';
import { TextWidget } from 'react-native-android-widget';
import { TEXT_VARIANTS, type WidgetTheme } from './widgetTheme';

const MIN_FONT_SIZE = 11;

interface WidgetTextProps {
  theme: WidgetTheme;
  variant: keyof typeof TEXT_VARIANTS;
  text: string;
}

export function WidgetText({
  theme,
  variant,
  text,
}: WidgetTextProps): ReactElement {
  const { fontSize, fontFamily, color } = TEXT_VARIANTS[variant];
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
