import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { Notice } from '../../components/controls/Notice';
import { ProgressRing } from '../../components/controls/ProgressRing';
import type { Session } from '../../domain/records';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { commonStrings } from '../../localization/common';
import { sessionStrings } from '../../localization/session';
import { useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { SessionStats } from './SessionStats';

interface SessionSummaryProps {
  /** Null when the session ended within its first minute. */
  record: Session | null;
  plannedMinutes: number;
  onNewSession: () => void;
}

function formatMessage(record: Session | null): string {
  if (!record) {
    return sessionStrings.tooShortMessage;
  }
  return record.completed
    ? sessionStrings.formatCompletedMessage(record.minutes)
    : sessionStrings.formatEndedMessage(record.minutes);
}

export function SessionSummary({
  record,
  plannedMinutes,
  onNewSession,
}: SessionSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { sessions } = useRuntime();
  const colors = useColors();
  const padding = useScreenPadding();
  const { isLandscape } = useWindowLayout();
  const savedMinutes = useStore(
    sessions.store,
    ({ items }) => record && items.get(record.id)?.minutes,
  );
  const columnStyle = [styles.column, isLandscape && styles.landscapeColumn];

  return (
    <ScrollView
      testID="session-summary-view"
      contentContainerStyle={[
        styles.content,
        isLandscape && styles.landscapeContent,
        padding,
      ]}
    >
      <View style={[columnStyle, styles.result]}>
        <ProgressRing
          progress={(record?.minutes ?? 0) / plannedMinutes}
          size={120}
          strokeWidth={6}
          trackColor={colors.border}
        >
          <Icon name="weather-night" size={56} color={colors.warning} />
        </ProgressRing>
        <AppText variant="largeTitle" role="heading" isCentered>
          {record?.completed
            ? sessionStrings.completedTitle
            : sessionStrings.endedTitle}
        </AppText>
        <AppText isCentered>{formatMessage(record)}</AppText>
      </View>
      <View style={columnStyle}>
        <SessionStats />
        {record && savedMinutes !== record.minutes ? (
          <>
            <Notice tone="error" message={sessionStrings.saveFailed} />
            <Button
              label={commonStrings.retry}
              onPress={() => sessions.put(record)}
              testID="session-retry-button"
            />
          </>
        ) : (
          <Button
            label={commonStrings.done}
            onPress={() => navigation.goBack()}
            testID="session-done-button"
          />
        )}
        <Button
          variant="card"
          label={sessionStrings.newSession}
          onPress={onNewSession}
          testID="session-new-button"
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  landscapeContent: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: 420, gap: spacing.md },
  landscapeColumn: { flex: 1 },
  result: { alignItems: 'center' },
});
