import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { Columns, useHasTwoColumns } from '../../components/controls/Columns';
import { Notice } from '../../components/controls/Notice';
import { RowContent } from '../../components/controls/RowContent';
import { ScrollScreen } from '../../components/controls/ScrollScreen';
import { generatePlayerName } from '../../domain/playerName';
import { useServices } from '../../hooks/useRuntime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sectionTitles } from '../../localization/common';
import { rankingStrings } from '../../localization/ranking';
import type { RankingStore } from '../../stores/ranking/rankingStore';
import { spacing } from '../../styles/tokens';
import { JoinBanner } from './JoinBanner';
import { NameFields } from './NameFields';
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
  const { isShort, isTall } = useWindowLayout();
  const isBannerInColumn = useHasTwoColumns() && isShort;

  return (
    <ScrollScreen
      isFullWidth={!isTall}
      title={sectionTitles.ranking}
      testID="ranking-screen"
    >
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
      {!isBannerInColumn && <JoinBanner />}
      <Columns isStacked={isTall}>
        <Card style={styles.disclosure} testID="ranking-disclosure-card">
          <AppText variant="heading" role="heading">
            {rankingStrings.disclosureTitle}
          </AppText>
          <RowContent
            icon="account-outline"
            accent="blue"
            {...disclosure.name}
          />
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
        <>
          {isBannerInColumn && <JoinBanner />}
          <Card style={!isBannerInColumn && styles.form}>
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
        </>
      </Columns>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  disclosure: { flexGrow: 1, gap: spacing.sm },
  form: { flexGrow: 1, justifyContent: 'center' },
});
