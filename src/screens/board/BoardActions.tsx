import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import type { Design } from '../../domain/design';
import { useIsFavorite } from '../../hooks/useDesign';
import { useRuntime } from '../../hooks/useRuntime';
import { boardStrings } from '../../localization/board';
import { designStrings } from '../../localization/design';
import { useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

interface BoardActionsProps {
  design: Design;
}

export function BoardActions({
  design: { id, name },
}: BoardActionsProps): ReactElement {
  const { library } = useRuntime();
  const navigation = useNavigation();
  const colors = useColors();
  const isFavorite = useIsFavorite(id);
  return (
    <View style={styles.row}>
      <IconButton
        icon={isFavorite ? 'star' : 'star-outline'}
        iconColor={isFavorite ? colors.accents.amber : undefined}
        label={
          isFavorite
            ? designStrings.formatRemoveFavorite(name)
            : designStrings.formatAddFavorite(name)
        }
        variant="overlay"
        onPress={() => library.toggleFavorite(id)}
        testID="board-favorite-button"
      />
      <IconButton
        icon="pencil-outline"
        label={boardStrings.formatEdit(name)}
        variant="overlay"
        onPress={() => navigation.navigate('Studio', { designId: id })}
        testID="board-edit-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
