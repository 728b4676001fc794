import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/controls/EmptyState';
import { ScrollScreen } from '../../components/controls/ScrollScreen';
import { useRuntime } from '../../hooks/useRuntime';
import { sectionTitles } from '../../localization/common';
import { rankingStrings } from '../../localization/ranking';
import type { RankingStore } from '../../stores/ranking/rankingStore';
import { SECTION_ICONS } from '../../styles/sections';
import { JoinView } from './JoinView';
import { LeaderboardView } from './LeaderboardView';

export function RankingScreen(): ReactElement {
  const { ranking } = useRuntime();
  return ranking ? <AvailableView ranking={ranking} /> : <UnavailableView />;
}

function AvailableView({ ranking }: { ranking: RankingStore }): ReactElement {
  const player = useStore(ranking.player.store);
  return player ? (
    <LeaderboardView ranking={ranking} playerName={player.name} />
  ) : (
    <JoinView ranking={ranking} />
  );
}

function UnavailableView(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen title={sectionTitles.ranking} testID="ranking-screen">
      <EmptyState
        {...SECTION_ICONS.ranking}
        title={rankingStrings.unavailableTitle}
        message={rankingStrings.unavailableMessage}
        testID="ranking-unavailable-state"
      >
        <Button
          label={rankingStrings.openRecords}
          onPress={() => navigation.navigate('Records')}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
