import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { useFavoriteToggle } from '../../components/designs/useFavoriteToggle';
import type { Design } from '../../domain/design';
import { boardStrings } from '../../localization/board';
import { spacing } from '../../styles/tokens';

interface BoardActionsProps {
  design: Design;
}

export function BoardActions({ design }: BoardActionsProps): ReactElement {
  const navigation = useNavigation();
  const favoriteToggle = useFavoriteToggle(design);
  return (
    <View style={styles.row}>
      <IconButton
        {...favoriteToggle}
        variant="overlay"
        testID="board-favorite-button"
      />
      <IconButton
        icon="pencil-outline"
        label={boardStrings.formatEdit(design.name)}
        variant="overlay"
        onPress={() => navigation.navigate('Studio', { designId: design.id })}
        testID="board-edit-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
