import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';
import { Card } from '../../../components/controls/Card';
import { spacing } from '../../../styles/tokens';

interface PanelCardProps {
  label: string;
  children: ReactNode;
}

/** Takes the focused field's offset in the panel, or null on blur. */
export const FocusedFieldContext = createContext<
  (offsetY: number | null) => void
>(() => {});

/** The scrolling card of one tab. When the on-screen keyboard shrinks it, the focused field moves to its top. */
export function PanelCard({ label, children }: PanelCardProps): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const fieldOffsetRef = useRef<number | null>(null);

  const setFieldOffset = useCallback((offsetY: number | null) => {
    fieldOffsetRef.current = offsetY;
  }, []);

  function revealFocusedField(): void {
    if (fieldOffsetRef.current !== null) {
      const y = fieldOffsetRef.current - spacing.sm;
      scrollRef.current?.scrollTo({ y, animated: false });
    }
  }

  return (
    <Card role="tabpanel" aria-label={label} style={styles.card}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedField}
        onContentSizeChange={revealFocusedField}
        testID="studio-panel-scroll"
        contentContainerStyle={styles.content}
      >
        <FocusedFieldContext value={setFieldOffset}>
          {children}
        </FocusedFieldContext>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { gap: spacing.md, padding: spacing.md },
});
