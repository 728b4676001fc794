import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/tokens';
import { LeaveSessionGuard } from './LeaveSessionGuard';
import { SessionControls } from './SessionControls';
import { TypingKeyboard } from './TypingKeyboard';
import type { TypingSession } from './typingSession';

interface SessionPlayerProps {
  session: TypingSession;
}

const MIN_KEYBOARD_SIZE = 200;
const MAX_COLUMN_WIDTH = 620;

export function SessionPlayer({ session }: SessionPlayerProps): ReactElement {
  const padding = useScreenPadding();
  const { isLandscape } = useWindowLayout();
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          isLandscape && styles.landscapeContent,
          padding,
        ]}
      >
        <View style={[styles.column, styles.keyboard]}>
          <TypingKeyboard playback={session.playback} />
        </View>
        <View style={[styles.column, isLandscape && styles.landscapePanel]}>
          <SessionControls session={session} />
        </View>
      </ScrollView>
      <LeaveSessionGuard />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', gap: spacing.lg },
  landscapeContent: {
    flexDirection: 'row',
    alignItems: 'stretch',
    justifyContent: 'center',
  },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  keyboard: {
    flex: 1,
    minHeight: MIN_KEYBOARD_SIZE,
    paddingHorizontal: spacing.md,
  },
  landscapePanel: { flex: 1, maxWidth: 400, justifyContent: 'center' },
});
