import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { commonStrings } from '../../localization/common';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenStatusBar } from './ScreenStatusBar';

interface ScreenHeaderProps {
  title: string;
  /** Set when the header is drawn over a scene. */
  isOverScene?: boolean;
  /** Trailing buttons. */
  children?: ReactNode;
}

/** Back button, title and actions, below the status bar. */
export function ScreenHeader({
  title,
  isOverScene,
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { paddingLeft, paddingRight } = useScreenPadding();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  return (
    <View style={[styles.header, { paddingTop, paddingLeft, paddingRight }]}>
      <ScreenStatusBar />
      <IconButton
        icon="chevron-left"
        label={commonStrings.back}
        variant={isOverScene ? 'overlay' : 'card'}
        onPress={() => navigation.goBack()}
        testID="header-back-button"
      />
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1, marginLeft: spacing.xs },
});
