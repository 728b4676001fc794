import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type { Size } from '../../domain/keyboardLayout';

interface MeasuredBoxProps {
  renderContent: (size: Size) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fills the free space of its parent and centres artwork that needs a size in dp. */
export function MeasuredBox({
  renderContent,
  style,
}: MeasuredBoxProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize({ width, height });
    } else if (width > 0 || height > 0) {
      // Only a hidden screen measures 0 on both axes. This box has no room left.
      setSize(null);
    }
  }

  return (
    <View onLayout={handleLayout} style={[styles.box, style]}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {size && renderContent(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignSelf: 'stretch' },
  // Absolute, so that the content's size never feeds back into the box's.
  content: { alignItems: 'center', justifyContent: 'center' },
});
