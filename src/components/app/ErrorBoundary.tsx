import { Component, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { commonStrings } from '../../localization/common';
import { COLORS } from '../../styles/colors';
import { ColorSchemeContext } from '../../styles/theme';
import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Follows the OS scheme, because the stores may be what failed. */
function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const style = { flex: 1, backgroundColor: COLORS[scheme].background };
  return (
    <ColorSchemeContext value={scheme}>
      <View style={style}>
        <EmptyState
          icon="keyboard-off-outline"
          accent="red"
          title={commonStrings.crashTitle}
          message={commonStrings.crashMessage}
          testID="crash-screen"
        >
          <Button
            label={commonStrings.retry}
            onPress={onRetry}
            testID="crash-retry-button"
          />
        </EmptyState>
      </View>
    </ColorSchemeContext>
  );
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
