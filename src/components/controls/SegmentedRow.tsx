import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedRowProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
  /** Set when the row sits on the page background rather than on a card. */
  isOnPage?: boolean;
  /** Each segment gets `<testID>-<value>`. */
  testID: string;
}

export function SegmentedRow<Value extends string | number>({
  label,
  values,
  selectedValue,
  formatValue,
  onChange,
  isOnPage,
  testID,
}: SegmentedRowProps<Value>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnPage && styles.trackOnPage]}
    >
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={formatValue(value)}
            onPress={() => onChange(value)}
            testID={`${testID}-${value}`}
            style={[
              styles.segment,
              !isLargeText && styles.equalSegment,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="smallLabel"
              color={isSelected ? 'onPrimary' : 'secondaryText'}
              isCentered
            >
              {formatValue(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  trackOnPage: { backgroundColor: colors.card },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  // With large text, segments keep their label's width and wrap instead.
  equalSegment: { flexBasis: 0 },
  selected: { backgroundColor: colors.primary },
}));
