import { type ReactElement, useState } from 'react';
import { FooterAd, HeaderAd } from '../../components/ads/AdBanner';
import { Columns, useHasTwoColumns } from '../../components/controls/Columns';
import { ScrollScreen } from '../../components/controls/ScrollScreen';
import { useTapStatistics } from '../../hooks/useTapStatistics';
import { useToday } from '../../hooks/useToday';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sectionTitles } from '../../localization/common';
import { ActivityStats } from './ActivityStats';
import { ChartCard, DEFAULT_CHART_SELECTION } from './ChartCard';
import { GoalCard } from './GoalCard';
import { PeriodTotals } from './PeriodTotals';
import { UnlockCard } from './UnlockCard';

/** The chart spans the window in portrait, and sits beside the other cards in landscape. */
export function RecordsScreen(): ReactElement {
  const today = useToday();
  const { history, weekTaps, weeklyGoal } = useTapStatistics();
  const { isLandscape } = useWindowLayout();
  const isChartInColumn = useHasTwoColumns() && isLandscape;
  // A rotation remounts the chart, so its state lives here.
  const [selection, setSelection] = useState(DEFAULT_CHART_SELECTION);

  const chartCard = (
    <ChartCard
      history={history}
      today={today}
      selection={selection}
      onChange={setSelection}
    />
  );
  const goalCard = <GoalCard weekTaps={weekTaps} weeklyGoal={weeklyGoal} />;

  return (
    <ScrollScreen
      isFullWidth
      title={sectionTitles.records}
      headerActions={<HeaderAd />}
      footer={<FooterAd />}
      testID="records-screen"
    >
      {isChartInColumn ? (
        <Columns>
          {chartCard}
          <>
            <PeriodTotals />
            {goalCard}
            <ActivityStats />
          </>
        </Columns>
      ) : (
        <>
          <PeriodTotals />
          {chartCard}
          <Columns>
            {goalCard}
            <ActivityStats />
          </Columns>
        </>
      )}
      <UnlockCard />
    </ScrollScreen>
  );
}
