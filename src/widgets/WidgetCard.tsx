import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { CARD_PADDING, CARD_RADIUS, type WidgetTheme } from './widgetTheme';

interface WidgetCardProps {
  theme: WidgetTheme;
  direction: 'row' | 'column';
  /** Opened natively by a press anywhere on the widget. */
  link: string;
  /** The widget is drawn to a bitmap, so this is all that a screen reader gets. */
  label: string;
  children: ReactElement[];
}

export function WidgetCard({
  theme,
  direction,
  link,
  label,
  children,
}: WidgetCardProps): ReactElement {
  const style: FlexWidgetStyle = {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: direction,
    padding: Math.round(CARD_PADDING * theme.scale),
    borderRadius: CARD_RADIUS,
    backgroundGradient: {
      from: theme.background,
      to: theme.backgroundTint,
      orientation: 'TL_BR',
    },
  };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={label}
      style={style}
    >
      {children}
    </FlexWidget>
  );
}
