import type { ReactElement } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  SvgWidget,
} from 'react-native-android-widget';
import type { Size } from '../domain/keyboardLayout';
import { REFRESH_LINK } from '../domain/links';
import { sectionTitles } from '../localization/common';
import { widgetStrings } from '../localization/widgets';
import { createRefreshKeySvg } from './keycapSvg';
import { TapCount } from './TapCount';
import { WidgetCard } from './WidgetCard';
import { WidgetText } from './WidgetText';
import { KEY_HEIGHT_RATIO, type WidgetTheme } from './widgetTheme';

interface SmallWidgetProps {
  theme: WidgetTheme;
  size: Size;
  tapCount: number;
}

/** From this ratio of height to width, the key is centred above its label. */
const TALL_RATIO = 1.2;
const MAX_KEY_WIDTH_RATIO = 0.7;

export function SmallWidget({
  theme,
  size,
  tapCount,
}: SmallWidgetProps): ReactElement {
  const keySize = Math.round(
    Math.min(size.height * KEY_HEIGHT_RATIO, size.width * MAX_KEY_WIDTH_RATIO),
  );
  const keycap = (
    <SvgWidget
      svg={createRefreshKeySvg()}
      style={{ width: keySize, height: keySize }}
    />
  );
  const label = (
    <WidgetText theme={theme} variant="label" text={sectionTitles.refresh} />
  );
  return (
    <WidgetCard
      theme={theme}
      direction="column"
      link={REFRESH_LINK}
      label={widgetStrings.formatRefreshLabel(tapCount)}
    >
      <TapCount theme={theme} tapCount={tapCount} />
      {size.height >= size.width * TALL_RATIO ? (
        <FlexWidget style={styles.keyColumn}>
          {keycap}
          {label}
        </FlexWidget>
      ) : (
        <FlexWidget style={styles.keyRow}>
          {label}
          {keycap}
        </FlexWidget>
      )}
    </WidgetCard>
  );
}

const styles = {
  keyColumn: {
    flex: 1,
    width: 'match_parent',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  keyRow: {
    flex: 1,
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
} satisfies Record<string, FlexWidgetStyle>;
