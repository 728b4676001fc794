import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Playback } from '../../audio/playback';
import { AppText } from '../../components/controls/AppText';
import type { Keystroke } from '../../domain/typingRhythm';
import { usePlaybackFrames } from '../../hooks/usePlaybackFrames';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sessionStrings } from '../../localization/session';
import { typography } from '../../styles/typography';
import type { TypingEvent } from './typingEvents';

interface TypedSentenceProps {
  playback: Playback<TypingEvent>;
}

/** Reserved, so that the keyboard keeps its size when a sentence wraps. */
const LINE_COUNT = 2;

/** The current sentence, lit up to the last typed character. It changes too fast for a screen reader. */
export function TypedSentence({ playback }: TypedSentenceProps): ReactElement {
  const [keystroke, setKeystroke] = useState<Keystroke | null>(null);
  usePlaybackFrames(playback, {
    onEvent: event => setKeystroke(event.keystroke),
  });
  const { fontScale } = useWindowLayout();
  const minHeight = LINE_COUNT * typography.label.lineHeight * fontScale;
  return (
    <View aria-hidden style={[styles.container, { minHeight }]}>
      {keystroke ? (
        <AppText variant="label" color="secondaryText" isCentered>
          <AppText variant="label" color="warning" testID="session-typed-text">
            {keystroke.sentence.slice(0, keystroke.characterIndex + 1)}
          </AppText>
          {keystroke.sentence.slice(keystroke.characterIndex + 1)}
        </AppText>
      ) : (
        <AppText variant="label" color="secondaryText" isCentered>
          {sessionStrings.tagline}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
});
