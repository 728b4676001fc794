import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFinalStatus } from '../../audio/playback';
import { ScreenHeader } from '../../components/controls/ScreenHeader';
import { SceneBackground } from '../../components/scenes/SceneBackground';
import { SESSION_DESIGN } from '../../data/sessionDesign';
import { usePlaybackStatus } from '../../hooks/usePlaybackStatus';
import { useRuntime } from '../../hooks/useRuntime';
import { sectionTitles } from '../../localization/common';
import { COLORS } from '../../styles/colors';
import { ColorSchemeContext } from '../../styles/theme';
import { SessionPlayer } from './SessionPlayer';
import { SessionSetup } from './SessionSetup';
import { SessionSummary } from './SessionSummary';
import {
  type SessionChoice,
  startTypingSession,
  type TypingSession,
} from './typingSession';

interface StartedSessionProps {
  session: TypingSession;
  onNewSession: () => void;
}

function StartedSession({
  session,
  onNewSession,
}: StartedSessionProps): ReactElement {
  return isFinalStatus(usePlaybackStatus(session.playback)) ? (
    <SessionSummary
      record={session.getRecord()}
      plannedMinutes={session.choice.minutes}
      onNewSession={onNewSession}
    />
  ) : (
    <SessionPlayer session={session} />
  );
}

/** Dark in both themes, because it is used in bed. */
export function SessionScreen(): ReactElement {
  const runtime = useRuntime();
  const [session, setSession] = useState<TypingSession | null>(null);

  useEffect(() => () => session?.playback.stop(), [session]);
  // A link can open another screen above this one.
  useFocusEffect(useCallback(() => () => session?.playback.pause(), [session]));

  function startSession(choice: SessionChoice): void {
    runtime.settings.set({
      ...runtime.settings.get(),
      sessionBankId: choice.bankId,
      sessionMinutes: choice.minutes,
    });
    setSession(startTypingSession(runtime, choice));
  }

  return (
    <ColorSchemeContext value="dark">
      <View testID="session-screen" style={styles.screen}>
        <View style={styles.scene}>
          <SceneBackground sceneId={SESSION_DESIGN.sceneId} />
        </View>
        <ScreenHeader title={sectionTitles.session} isOverScene />
        {session ? (
          <StartedSession
            session={session}
            onNewSession={() => setSession(null)}
          />
        ) : (
          <SessionSetup onStart={startSession} />
        )}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dark.background },
  // Dimmed for a dark room, and so that text over it keeps its contrast.
  scene: { ...StyleSheet.absoluteFill, opacity: 0.5 },
});
