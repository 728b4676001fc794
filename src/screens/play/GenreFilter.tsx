import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { GENRES, type GenreId } from '../../data/grooves';
import { playStrings } from '../../localization/play';
import { spacing } from '../../styles/tokens';

export type GenreFilterValue = GenreId | 'all';

interface GenreFilterProps {
  value: GenreFilterValue;
  onChange: (value: GenreFilterValue) => void;
}

const OPTIONS = [
  { id: 'all', name: playStrings.allGenres },
  ...GENRES,
] as const;

export function GenreFilter({
  value,
  onChange,
}: GenreFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={playStrings.genreFilterLabel}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {OPTIONS.map(({ id, name }) => (
        <Chip
          key={id}
          text={name}
          isSelected={id === value}
          isOnCard
          onPress={() => onChange(id)}
          testID={`play-genre-chip-${id}`}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, padding: spacing.sm },
});
