import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/controls/Icon';
import { Notice } from '../../../components/controls/Notice';
import { DesignBackground } from '../../../components/scenes/DesignBackground';
import { SceneBackground } from '../../../components/scenes/SceneBackground';
import { type SceneId, SCENES } from '../../../data/scenes';
import { useDesignScene } from '../../../hooks/useDesignScene';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  scenePanelStrings as strings,
  studioStrings,
} from '../../../localization/studio';
import type { PhotoImportResult } from '../../../services/photos';
import { COLORS } from '../../../styles/colors';
import { createThemedStyles, useColors } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { OptionGrid } from '../parts/OptionGrid';
import { OptionTile } from '../parts/OptionTile';
import { type PanelProps, SWATCH_SIZE } from './panelProps';

export function ScenePanel({ design }: PanelProps): ReactElement {
  const { studio } = useRuntime();
  const styles = useStyles();
  const colors = useColors();
  const scene = useDesignScene(design);
  const [result, setResult] = useState<PhotoImportResult | null>(null);
  const isImporting = useStore(
    studio.store,
    ({ importFileName }) => importFileName !== null,
  );
  const hasPhoto = scene.kind === 'photo';
  const isPhotoMissing = design.scenePhotoUri !== null && !hasPhoto;
  const iconColor = hasPhoto ? COLORS.dark.text : colors.primary;

  async function choosePhoto(): Promise<void> {
    setResult(await studio.importPhoto());
  }

  function choosePreset(sceneId: SceneId): void {
    setResult(null);
    studio.editDesign({ sceneId, scenePhotoUri: null });
  }

  return (
    <>
      {result === 'denied' || result === 'failed' ? (
        <Notice
          tone={result === 'denied' ? 'warning' : 'error'}
          message={strings[result]}
          testID="studio-photo-notice"
        />
      ) : (
        isPhotoMissing && (
          <Notice message={strings.missing} testID="studio-photo-notice" />
        )
      )}
      <OptionGrid label={studioStrings.tabs.scene} minCellWidth={108}>
        <OptionTile
          label={hasPhoto ? strings.changePhoto : strings.ownPhoto}
          isSelected={hasPhoto}
          isDisabled={isImporting}
          onPress={choosePhoto}
          testID="studio-scene-option-photo"
        >
          <View style={styles.swatch}>
            {hasPhoto && <DesignBackground design={design} />}
            <View>
              {isImporting ? (
                <ActivityIndicator aria-hidden color={iconColor} />
              ) : (
                <Icon name="image-plus" size={26} color={iconColor} />
              )}
            </View>
          </View>
        </OptionTile>
        {SCENES.map(({ id, name }) => (
          <OptionTile
            key={id}
            label={name}
            isSelected={scene.kind === 'preset' && scene.sceneId === id}
            onPress={() => choosePreset(id)}
            testID={`studio-scene-option-${id}`}
          >
            <View style={styles.swatch}>
              <SceneBackground sceneId={id} />
            </View>
          </OptionTile>
        ))}
      </OptionGrid>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  swatch: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: SWATCH_SIZE + spacing.sm,
    marginHorizontal: spacing.xs,
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
}));
