import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../styles/theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ActionRowProps extends Omit<RowContentProps, 'children'> {
  onPress: () => void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  testID?: string;
}

export function ActionRow({
  onPress,
  isBusy,
  testID,
  ...content
}: ActionRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={content.title}
      accessibilityHint={content.description}
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      testID={testID}
    >
      <RowContent {...content}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="chevron-right" color={colors.secondaryText} />
        )}
      </RowContent>
    </Touchable>
  );
}
