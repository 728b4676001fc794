import type { ReactElement } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  SvgWidget,
} from 'react-native-android-widget';
import { REFRESH_LINK } from '../domain/links';
import { sectionTitles } from '../localization/common';
import { widgetStrings } from '../localization/widgets';
import { createRefreshKeySvg } from './keycapSvg';
import { TapCount } from './TapCount';
import { WidgetCard } from './WidgetCard';
import { WidgetText } from './WidgetText';
import type { WidgetTheme } from './widgetTheme';

interface SmallWidgetProps {
  theme: WidgetTheme;
  tapCount: number;
}

const KEY_SIZE = 70;
const MIN_KEY_SIZE = 40;

export function SmallWidget({
  theme,
  tapCount,
}: SmallWidgetProps): ReactElement {
  // The text has a minimum size, so the key shrinks faster than `scale`.
  const keySize = Math.max(
    Math.round(KEY_SIZE * Math.min(theme.scale, theme.scale ** 2)),
    MIN_KEY_SIZE,
  );
  return (
    <WidgetCard
      theme={theme}
      direction="column"
      link={REFRESH_LINK}
      label={widgetStrings.formatRefreshLabel(tapCount)}
    >
      <TapCount theme={theme} tapCount={tapCount} />
      <FlexWidget style={styles.keyRow}>
        <FlexWidget style={styles.keyLabel}>
          <WidgetText
            theme={theme}
            variant="label"
            text={sectionTitles.refresh}
          />
        </FlexWidget>
        <SvgWidget
          svg={createRefreshKeySvg()}
          style={{ width: keySize, height: keySize }}
        />
      </FlexWidget>
    </WidgetCard>
  );
}

const styles = {
  keyRow: {
    flex: 1,
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  keyLabel: { flex: 1 },
} satisfies Record<string, FlexWidgetStyle>;
