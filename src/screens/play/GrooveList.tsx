import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { GENRES, type GenreId } from '../../data/grooves';
import type { Groove } from '../../domain/groove';
import { BARS_PER_GROOVE } from '../../domain/groovePlaylist';
import { playStrings } from '../../localization/play';
import type { Accent } from '../../styles/colors';
import type { IconName } from '../../styles/sections';
import { spacing } from '../../styles/tokens';
import { GenreFilter, type GenreFilterValue } from './GenreFilter';
import { GrooveRow } from './GrooveRow';
import { PatternGrid } from './PatternGrid';
import type { GrooveSelection } from './useGroovePlayer';

interface GrooveListProps {
  selection: GrooveSelection;
  onSelect: (selection: GrooveSelection) => void;
}

const GENRE_ICONS: Record<GenreId, { icon: IconName; accent: Accent }> = {
  hipHop: { icon: 'boombox', accent: 'amber' },
  electronic: { icon: 'sine-wave', accent: 'cyan' },
  funk: { icon: 'saxophone', accent: 'violet' },
  rock: { icon: 'guitar-electric', accent: 'red' },
  latin: { icon: 'trumpet', accent: 'amber' },
  brazil: { icon: 'guitar-acoustic', accent: 'green' },
  caribbean: { icon: 'palm-tree', accent: 'cyan' },
  africa: { icon: 'white-balance-sunny', accent: 'red' },
  asia: { icon: 'flower', accent: 'indigo' },
};

const SECTIONS = GENRES.map(({ id, name, grooves }) => ({
  key: id,
  name,
  data: grooves,
}));

/** Auto mix, then the grooves by genre, under a genre filter. */
export function GrooveList({
  selection,
  onSelect,
}: GrooveListProps): ReactElement {
  const [filter, setFilter] = useState<GenreFilterValue>('all');

  function renderGroove(groove: Groove, genreId: GenreId): ReactElement {
    return (
      <GrooveRow
        {...GENRE_ICONS[genreId]}
        title={groove.name}
        caption={playStrings.formatTempo(groove.bpm)}
        isSelected={groove === selection}
        onPress={() => onSelect(groove)}
        testID="play-groove-row"
      >
        <PatternGrid groove={groove} width={80} height={18} />
      </GrooveRow>
    );
  }

  return (
    <Card style={styles.card}>
      <GenreFilter value={filter} onChange={setFilter} />
      <SectionList
        // A new filter starts at the top of its list.
        key={filter}
        role="radiogroup"
        aria-label={playStrings.grooveListLabel}
        sections={SECTIONS.filter(
          ({ key }) => filter === 'all' || key === filter,
        )}
        keyExtractor={groove => groove.name}
        renderItem={({ item, section }) => renderGroove(item, section.key)}
        renderSectionHeader={({ section }) =>
          filter === 'all' ? (
            <AppText
              variant="smallLabel"
              color="secondaryText"
              role="heading"
              style={styles.sectionTitle}
            >
              {section.name}
            </AppText>
          ) : null
        }
        ListHeaderComponent={
          <GrooveRow
            icon="shuffle-variant"
            accent="pink"
            title={playStrings.autoMix}
            caption={playStrings.formatAutoMixCaption(BARS_PER_GROOVE)}
            isSelected={selection === 'autoMix'}
            onPress={() => onSelect('autoMix')}
            testID="play-auto-mix-row"
          />
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={7}
        contentContainerStyle={styles.rows}
        testID="play-groove-list"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  rows: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  sectionTitle: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
