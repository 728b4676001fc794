import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { formatCount } from '../localization/format';
import { widgetStrings } from '../localization/widgets';
import { WidgetText } from './WidgetText';
import type { WidgetTheme } from './widgetTheme';

interface TapCountProps {
  theme: WidgetTheme;
  tapCount: number;
}

export function TapCount({ theme, tapCount }: TapCountProps): ReactElement {
  return (
    <FlexWidget>
      <WidgetText
        theme={theme}
        variant="counter"
        text={formatCount(tapCount)}
      />
      <WidgetText
        theme={theme}
        variant="caption"
        text={widgetStrings.formatTapCaption(tapCount)}
      />
    </FlexWidget>
  );
}
