import type { ReactElement } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  SvgWidget,
} from 'react-native-android-widget';
import { createBoardLink } from '../domain/links';
import type { WidgetSnapshot } from '../domain/widgetSnapshot';
import { widgetStrings } from '../localization/widgets';
import { createKeyboardSvg } from './keycapSvg';
import { TapCount } from './TapCount';
import { WidgetCard } from './WidgetCard';
import { WidgetText } from './WidgetText';
import { KEYBOARD_WIDTH, type WidgetTheme } from './widgetTheme';

interface MediumWidgetProps {
  theme: WidgetTheme;
  tapCount: number;
  design: WidgetSnapshot['featuredDesign'];
}

export function MediumWidget({
  theme,
  tapCount,
  design,
}: MediumWidgetProps): ReactElement {
  const width = Math.round(KEYBOARD_WIDTH * theme.scale);
  return (
    <WidgetCard
      theme={theme}
      direction="row"
      link={createBoardLink(design.id)}
      label={widgetStrings.formatBoardLabel(tapCount, design.name)}
    >
      <FlexWidget style={styles.textColumn}>
        <TapCount theme={theme} tapCount={tapCount} />
        <FlexWidget>
          <WidgetText theme={theme} variant="title" text={design.name} />
          <WidgetText
            theme={theme}
            variant="caption"
            text={widgetStrings.playHint}
          />
        </FlexWidget>
      </FlexWidget>
      <SvgWidget
        svg={createKeyboardSvg(design, theme.keyboardCase)}
        style={{ ...styles.keyboard, width }}
      />
    </WidgetCard>
  );
}

const styles = {
  textColumn: {
    flex: 1,
    height: 'match_parent',
    justifyContent: 'space-between',
  },
  keyboard: { height: 'match_parent', marginLeft: 8 },
} satisfies Record<string, FlexWidgetStyle>;
