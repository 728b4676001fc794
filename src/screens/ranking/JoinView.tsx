import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { Notice } from '../../components/controls/Notice';
import { RowContent } from '../../components/controls/RowContent';
import { ScrollScreen } from '../../components/controls/ScrollScreen';
import { generatePlayerName } from '../../domain/playerName';
import { useServices } from '../../hooks/useRuntime';
import { sectionTitles } from '../../localization/common';
import { rankingStrings } from '../../localization/ranking';
import type { RankingStore } from '../../stores/ranking/rankingStore';
import { spacing } from '../../styles/tokens';
import { MedalKeycap, PODIUM_RANKS } from './MedalKeycap';
import { NameFields } from './NameFields';
import { PodiumBackdrop } from './PodiumBackdrop';
import { useNameForm } from './useNameForm';

interface JoinViewProps {
  ranking: RankingStore;
}

/** Discloses what joining sends, then offers the name and Join. */
export function JoinView({ ranking }: JoinViewProps): ReactElement {
  const { random } = useServices();
  const expiredName = useStore(ranking.expiredName.store);
  const { hasDeleteFailed } = useStore(ranking.requestStatus);
  const form = useNameForm(
    () => expiredName ?? generatePlayerName(random),
    ranking.joinRanking,
  );
  const { disclosure } = rankingStrings;

  return (
    <ScrollScreen title={sectionTitles.ranking} testID="ranking-screen">
      {expiredName !== null && (
        <Notice
          tone="warning"
          message={rankingStrings.playerExpired}
          testID="ranking-expired-notice"
        />
      )}
      {hasDeleteFailed && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={rankingStrings.deletePending}
          testID="ranking-pending-notice"
        />
      )}
      <PodiumBackdrop style={styles.hero}>
        <View style={styles.medals}>
          {PODIUM_RANKS.map(rank => (
            <MedalKeycap key={rank} rank={rank} baseSize={52} />
          ))}
        </View>
        <AppText variant="title" role="heading" isCentered>
          {rankingStrings.joinTitle}
        </AppText>
        <AppText variant="caption" isCentered>
          {rankingStrings.joinMessage}
        </AppText>
      </PodiumBackdrop>
      <Card style={styles.disclosure} testID="ranking-disclosure-card">
        <AppText variant="heading" role="heading">
          {rankingStrings.disclosureTitle}
        </AppText>
        <RowContent icon="account-outline" accent="blue" {...disclosure.name} />
        <RowContent icon="gesture-tap" accent="violet" {...disclosure.taps} />
        <RowContent
          icon="gamepad-variant"
          accent="amber"
          {...disclosure.scores}
        />
        <RowContent
          icon="key-outline"
          accent="green"
          {...disclosure.playerId}
        />
        <AppText variant="caption" color="secondaryText">
          {rankingStrings.disclosureFooter}
        </AppText>
      </Card>
      <Card>
        <NameFields
          form={form}
          submitLabel={
            expiredName === null
              ? rankingStrings.join
              : rankingStrings.joinAgain
          }
          testID="ranking-join-button"
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.lg },
  medals: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
  disclosure: { gap: spacing.sm },
});
