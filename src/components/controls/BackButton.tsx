import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { commonStrings } from '../../localization/common';
import { IconButton } from './IconButton';

interface BackButtonProps {
  /** Set when the button is drawn over a scene. */
  isOverScene?: boolean;
}

export function BackButton({ isOverScene }: BackButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={commonStrings.back}
      variant={isOverScene ? 'overlay' : 'card'}
      onPress={() => navigation.goBack()}
      testID="header-back-button"
    />
  );
}
