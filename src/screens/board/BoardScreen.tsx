import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Board } from './Board';
import { useBoardDesign } from './useBoardDesign';

type BoardScreenProps = StackScreenProps<
  Pick<ReactNavigation.RootParamList, 'Board'>,
  'Board'
>;

export function BoardScreen({ route }: BoardScreenProps): ReactElement {
  const design = useBoardDesign(route.params.designId);
  return (
    <View testID="board-screen" style={styles.screen}>
      {design && <Board design={design} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
