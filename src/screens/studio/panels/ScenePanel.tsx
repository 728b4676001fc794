import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/controls/Notice';
import { SceneBackground } from '../../../components/scenes/SceneBackground';
import { type Scene, SCENES } from '../../../data/scenes';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useDesignScene } from '../../../hooks/useDesignScene';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  scenePanelStrings as strings,
  studioStrings,
} from '../../../localization/studio';
import type { PhotoImportResult } from '../../../services/photos';
import { spacing } from '../../../styles/tokens';
import { OptionTile } from '../parts/OptionTile';
import { PhotoTile } from '../parts/PhotoTile';
import { SceneSwatch } from '../parts/SceneSwatch';
import type { PanelProps } from './panelProps';

type SceneOption = Scene | 'photo';

const OPTIONS: readonly SceneOption[] = ['photo', ...SCENES];
const MIN_CELL_WIDTH = 112;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;

/** A virtualised list, because each scene is about 40 SVG nodes. */
export function ScenePanel({ design }: PanelProps): ReactElement {
  const { studio } = useRuntime();
  const scene = useDesignScene(design);
  const [result, setResult] = useState<PhotoImportResult | null>(null);
  const { columnCount: fittingCount, handleLayout } = useColumnCount(
    MIN_CELL_WIDTH,
    MAX_COLUMN_COUNT,
  );
  const columnCount = Math.max(fittingCount, MIN_COLUMN_COUNT);

  async function choosePhoto(): Promise<void> {
    setResult(await studio.importPhoto());
  }

  function renderPreset({ id, name }: Scene): ReactElement {
    return (
      <OptionTile
        label={name}
        isSelected={scene.kind === 'preset' && scene.sceneId === id}
        onPress={() => {
          setResult(null);
          studio.editDesign({ sceneId: id, scenePhotoUri: null });
        }}
        testID={`studio-scene-option-${id}`}
      >
        <SceneSwatch>
          <SceneBackground sceneId={id} />
        </SceneSwatch>
      </OptionTile>
    );
  }

  function renderNotice(): ReactElement | undefined {
    if (result === 'denied' || result === 'failed') {
      return (
        <Notice
          tone={result === 'denied' ? 'warning' : 'error'}
          message={strings[result]}
          testID="studio-photo-notice"
        />
      );
    }
    const isPhotoMissing =
      design.scenePhotoUri !== null && scene.kind === 'preset';
    return isPhotoMissing ? (
      <Notice message={strings.missing} testID="studio-photo-notice" />
    ) : undefined;
  }

  const notice = renderNotice();
  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      role="radiogroup"
      aria-label={studioStrings.tabs.scene}
      data={OPTIONS}
      numColumns={columnCount}
      keyExtractor={option => (option === 'photo' ? option : option.id)}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {item === 'photo' ? (
            <PhotoTile design={design} onPress={choosePhoto} />
          ) : (
            renderPreset(item)
          )}
        </View>
      )}
      ListHeaderComponent={notice && <View style={styles.cell}>{notice}</View>}
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      windowSize={2}
      onLayout={handleLayout}
      testID="studio-scene-list"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.sm },
  cell: { padding: spacing.xs },
});
