import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '../../components/controls/Card';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles } from '../../styles/theme';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';

interface SetupLayoutProps {
  overview: ReactNode;
  picker: ReactNode;
  /** Always visible. */
  footer: ReactNode;
}

/** One scrolling column in portrait. In landscape the picker scrolls beside the overview. */
export function SetupLayout({
  overview,
  picker,
  footer,
}: SetupLayoutProps): ReactElement {
  const styles = useStyles();
  const { isLandscape } = useWindowLayout();
  const { paddingBottom, ...gutters } = useScreenPadding();

  if (isLandscape) {
    return (
      <View style={[styles.row, gutters, { paddingBottom }]}>
        <View style={styles.overviewColumn}>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.overviewScroll}
            contentContainerStyle={styles.overview}
          >
            {overview}
          </ScrollView>
          {footer}
        </View>
        <Card style={styles.pickerCard}>
          <ScrollView contentContainerStyle={styles.picker}>
            {picker}
          </ScrollView>
        </Card>
      </View>
    );
  }

  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, gutters]}>
        <View style={styles.column}>
          {overview}
          <Card>{picker}</Card>
        </View>
      </ScrollView>
      <View style={[styles.footer, gutters, { paddingBottom }]}>
        <View style={styles.column}>{footer}</View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  overviewColumn: { flex: 1, justifyContent: 'center', gap: spacing.md },
  overviewScroll: { flexGrow: 0 },
  overview: { gap: spacing.md },
  pickerCard: { flex: 1, padding: 0, overflow: 'hidden' },
  picker: { gap: spacing.md, padding: spacing.lg },
  content: { alignItems: 'center', paddingBottom: spacing.lg },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: spacing.md },
  footer: {
    alignItems: 'center',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
