import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';
import { spacing } from '../../../styles/tokens';

interface PanelScrollProps {
  children: ReactNode;
}

/** Takes the focused field's offset in the panel, or null on blur. */
export const FocusedFieldContext = createContext<
  (offsetY: number | null) => void
>(() => {});

/** The scrolling content of one tab. When the on-screen keyboard shrinks it, the focused field moves to its top. */
export function PanelScroll({ children }: PanelScrollProps): ReactElement {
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
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});
