import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/controls/Icon';
import { DesignBackground } from '../../../components/scenes/DesignBackground';
import {
  type SceneFields,
  useDesignScene,
} from '../../../hooks/useDesignScene';
import { useRuntime } from '../../../hooks/useRuntime';
import { scenePanelStrings as strings } from '../../../localization/studio';
import { createThemedStyles, useColors } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { OptionTile } from './OptionTile';
import { SceneSwatch } from './SceneSwatch';

interface PhotoTileProps {
  design: SceneFields;
  onPress: () => void;
}

export function PhotoTile({ design, onPress }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { primary } = useColors();
  const hasPhoto = useDesignScene(design).kind === 'photo';
  const isImporting = useStore(
    useRuntime().studio.store,
    ({ importFileName }) => importFileName !== null,
  );
  return (
    <OptionTile
      label={hasPhoto ? strings.changePhoto : strings.ownPhoto}
      isSelected={hasPhoto}
      isDisabled={isImporting}
      onPress={onPress}
      testID="studio-scene-option-photo"
    >
      <SceneSwatch>
        {hasPhoto && <DesignBackground design={design} />}
        <View style={styles.badge}>
          {isImporting ? (
            <ActivityIndicator aria-hidden color={primary} />
          ) : (
            <Icon name="image-plus" color={primary} />
          )}
        </View>
      </SceneSwatch>
    </OptionTile>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
}));
