import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/controls/Icon';
import { COLORS } from '../../styles/colors';
import { radii } from '../../styles/tokens';

const { primary, onPrimary } = COLORS.light;
const BADGE_SIZE = 16;

/** Marks a selected key. Blue with white shows on a cap and a plate of any colour. */
export function KeyOutline(): ReactElement {
  return (
    <View testID="studio-key-outline" style={styles.outline}>
      <View style={styles.badge}>
        <Icon name="check-bold" size={11} color={onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 2,
    borderRadius: '18%',
    borderWidth: 2,
    borderColor: onPrimary,
    boxShadow: `0 0 0 2px ${primary}`,
  },
  badge: {
    position: 'absolute',
    top: -5,
    left: -5,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: primary,
    boxShadow: `0 0 0 1.5px ${onPrimary}`,
  },
});
