import type { ReactElement } from 'react';
import { useColors } from '../styles/theme';
import { AppText } from './controls/AppText';
import { Icon } from './controls/Icon';
import { ProgressRing } from './controls/ProgressRing';
import { formatPercent } from '../localization/format';

interface GoalRingProps {
  weekTaps: number;
  weeklyGoal: number;
}

export function GoalRing({
  weekTaps,
  weeklyGoal,
}: GoalRingProps): ReactElement {
  const colors = useColors();
  const isReached = weekTaps >= weeklyGoal;
  return (
    <ProgressRing
      progress={weekTaps / weeklyGoal}
      size={60}
      strokeWidth={7}
      color={isReached ? colors.accents.green : colors.primary}
    >
      {isReached ? (
        <Icon name="check-bold" size={24} color={colors.accents.green} />
      ) : (
        // The ring has a fixed size, and the text beside it states the same progress.
        <AppText
          variant="smallLabel"
          color="secondaryText"
          maxFontSizeMultiplier={1.2}
        >
          {formatPercent(Math.floor((weekTaps * 100) / weeklyGoal))}
        </AppText>
      )}
    </ProgressRing>
  );
}
