import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Icon } from '../../components/controls/Icon';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatCount } from '../../localization/format';
import { rankingStrings } from '../../localization/ranking';
import { COLORS } from '../../styles/colors';
import { radii, spacing } from '../../styles/tokens';
import {
  MEDAL_COLORS,
  PEDESTAL_HIGHLIGHT,
  PEDESTAL_IMAGE,
} from './artworkColors';
import { type DisplayRow, formatRowLabel } from './displayRows';
import { MedalKeycap, PODIUM_RANKS, type PodiumRank } from './MedalKeycap';
import { PodiumBackdrop } from './PodiumBackdrop';

interface PodiumProps {
  /** The first three are shown. */
  rows: readonly DisplayRow[];
  caption: string;
  /** Shown beside the caption. */
  action: ReactNode;
}

interface PodiumColumnProps {
  rank: PodiumRank;
  row: DisplayRow | undefined;
}

/** Space below a pedestal's text, in dp, which sets the heights of the three steps. */
const PEDESTAL_PADDING = { 1: 32, 2: 18, 3: 8 };

const MEDAL_SIZES = { short: 40, phone: 64, tablet: 96 };

/** A name's number alone on the second line would read as a score. */
function bindTrailingNumber(name: string): string {
  return name.replace(/ (?=\d+$)/, '\u00a0');
}

/** The ranks that the podium shows. Large text does not fit its columns, so the list then shows every rank. */
export function usePodiumRanks(): readonly PodiumRank[] {
  return useWindowLayout().isLargeText ? [] : PODIUM_RANKS;
}

export function Podium({ rows, caption, action }: PodiumProps): ReactElement {
  const ranks = usePodiumRanks();
  return (
    <PodiumBackdrop
      testID="ranking-podium"
      style={ranks.length > 0 && styles.podium}
    >
      <View style={styles.captionRow}>
        <AppText variant="smallLabel" role="heading" style={styles.caption}>
          {caption}
        </AppText>
        {action}
      </View>
      <View style={styles.columns}>
        {ranks.map(rank => (
          <PodiumColumn key={rank} rank={rank} row={rows[rank - 1]} />
        ))}
      </View>
    </PodiumBackdrop>
  );
}

function PodiumColumn({ rank, row }: PodiumColumnProps): ReactElement {
  const { isShort, isTablet } = useWindowLayout();
  const phoneMedalSize = isShort ? MEDAL_SIZES.short : MEDAL_SIZES.phone;
  return (
    <View
      accessible
      role="group"
      aria-label={
        row ? formatRowLabel(row) : rankingStrings.formatVacantRank(rank)
      }
      testID={row?.isOwn ? 'ranking-own-row' : `ranking-row-${rank}`}
      style={styles.column}
    >
      <View style={[styles.medal, !row && styles.vacant]}>
        {rank === 1 && <Icon name="crown" size={26} color={MEDAL_COLORS[1]} />}
        <MedalKeycap
          rank={rank}
          baseSize={isTablet ? MEDAL_SIZES.tablet : phoneMedalSize}
        />
      </View>
      <View
        style={[
          styles.pedestal,
          { paddingBottom: PEDESTAL_PADDING[rank] },
          row?.isOwn && styles.ownPedestal,
        ]}
      >
        <AppText
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          color={row?.isOwn ? 'onPrimary' : 'text'}
          isCentered
        >
          {row ? formatCount(row.score) : '–'}
        </AppText>
        <AppText
          variant="smallLabel"
          color={row?.isOwn ? 'onPrimary' : 'text'}
          isCentered
          style={styles.name}
        >
          {row && bindTrailingNumber(row.name)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexGrow: 1, justifyContent: 'space-between' },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  caption: { flex: 1 },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  column: { flex: 1, alignItems: 'center' },
  medal: { zIndex: 1, alignItems: 'center', marginBottom: -spacing.sm },
  vacant: { opacity: 0.45 },
  pedestal: {
    alignSelf: 'stretch',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundImage: PEDESTAL_IMAGE,
    boxShadow: PEDESTAL_HIGHLIGHT,
  },
  ownPedestal: { backgroundColor: COLORS.dark.primary },
  // Two lines, so that a wrapped name does not change the order of the steps' heights.
  name: { minHeight: 36 },
});
