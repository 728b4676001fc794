import type { ReactElement } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';
import type { DateKey } from '../domain/calendar';
import { getTapCountOn, type WidgetSnapshot } from '../domain/widgetSnapshot';
import type { ColorScheme } from '../styles/colors';
import { MediumWidget } from './MediumWidget';
import { SmallWidget } from './SmallWidget';
import { createWidgetTheme } from './widgetTheme';

/** Each name equals a provider class in android/app/src/main/java/app/thocket/widget. */
export const WIDGET_NAMES = ['SmallWidget', 'MediumWidget'] as const;

/** The library calls widget components as plain functions, so they cannot use hooks. */
export function renderWidget(
  info: Pick<WidgetInfo, 'widgetName' | 'width' | 'height'>,
  snapshot: WidgetSnapshot,
  date: DateKey,
): Record<ColorScheme, ReactElement> {
  const tapCount = getTapCountOn(snapshot, date);

  function renderScheme(scheme: ColorScheme): ReactElement {
    if (info.widgetName === 'SmallWidget') {
      const theme = createWidgetTheme(scheme, info);
      return <SmallWidget theme={theme} size={info} tapCount={tapCount} />;
    }
    // The text and the keyboard each take half of the width.
    const theme = createWidgetTheme(scheme, { ...info, width: info.width / 2 });
    return (
      <MediumWidget
        theme={theme}
        tapCount={tapCount}
        design={snapshot.featuredDesign}
      />
    );
  }

  return { light: renderScheme('light'), dark: renderScheme('dark') };
}
