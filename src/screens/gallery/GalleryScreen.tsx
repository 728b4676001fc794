import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { FooterAd, HeaderAd } from '../../components/ads/AdBanner';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/controls/EmptyState';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenHeader } from '../../components/controls/ScreenHeader';
import { EMPTY_FILTER, filterDesigns } from '../../domain/designFilter';
import { useRuntime } from '../../hooks/useRuntime';
import { sectionTitles } from '../../localization/common';
import { galleryStrings } from '../../localization/gallery';
import { DesignGrid } from './DesignGrid';
import { GalleryFilters } from './GalleryFilters';

export function GalleryScreen(): ReactElement {
  const navigation = useNavigation();
  const { designs, library } = useRuntime();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const matchingDesigns = useStore(
    designs.store,
    useShallow(() => filterDesigns(library.listDesigns(), filter)),
  );

  return (
    <View testID="gallery-screen" style={styles.screen}>
      <ScreenHeader title={sectionTitles.gallery}>
        <HeaderAd />
        <IconButton
          icon="plus"
          label={galleryStrings.newDesign}
          onPress={() => navigation.navigate('Studio', { isNew: true })}
          testID="gallery-new-button"
        />
      </ScreenHeader>
      <GalleryFilters filter={filter} onChange={setFilter} />
      <DesignGrid
        // A new filter starts at the top of its list.
        key={`${filter.size}/${filter.material}`}
        designs={matchingDesigns}
        emptyState={
          <EmptyState
            icon="magnify"
            accent="blue"
            title={galleryStrings.noMatchTitle}
            message={galleryStrings.noMatchMessage}
            testID="gallery-no-match"
          >
            <Button
              label={galleryStrings.clearFilters}
              onPress={() => setFilter(EMPTY_FILTER)}
              testID="gallery-clear-button"
            />
          </EmptyState>
        }
      />
      <FooterAd />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
