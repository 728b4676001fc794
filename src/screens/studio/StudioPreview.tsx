import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { PlayableKeyboard } from '../../components/keyboard/PlayableKeyboard';
import { DesignBackground } from '../../components/scenes/DesignBackground';
import type { DesignContent } from '../../domain/designEdits';
import { useDesignScene } from '../../hooks/useDesignScene';
import { studioStrings } from '../../localization/studio';
import { ColorSchemeContext } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { KeyOutline } from './KeyOutline';
import { useDemoPress } from './useDemoPress';

interface StudioPreviewProps {
  design: DesignContent;
  outlinedKeys: readonly number[];
  onKeyPress: (keyIndex: number) => void;
  /** Shown above the keyboard, in the scene's tone. */
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** One shared element, so that an outlined key does not render again when another key changes. */
const KEY_OUTLINE = <KeyOutline />;

export function StudioPreview({
  design,
  outlinedKeys,
  onKeyPress,
  children,
  style,
}: StudioPreviewProps): ReactElement {
  const { tone } = useDesignScene(design);
  const keyboardRef = useDemoPress(design);
  return (
    <View testID="studio-preview" style={[styles.preview, style]}>
      <DesignBackground design={design} />
      <ColorSchemeContext value={tone}>{children}</ColorSchemeContext>
      <PlayableKeyboard
        ref={keyboardRef}
        design={design}
        testArea="studio"
        countsTaps={false}
        onKeyPress={onKeyPress}
        renderKeyOverlay={keyIndex =>
          outlinedKeys.includes(keyIndex) ? KEY_OUTLINE : null
        }
        formatKeyLabel={(keyIndex, label) =>
          outlinedKeys.includes(keyIndex)
            ? studioStrings.formatSelectedKey(label)
            : label
        }
        style={styles.keyboard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.lg, overflow: 'hidden' },
  keyboard: {
    marginHorizontal: '4%',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
});
