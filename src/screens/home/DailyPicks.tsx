import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Touchable } from '../../components/controls/Touchable';
import {
  CARD_GAP,
  getCardWidth,
  getColumnCount,
} from '../../components/designs/cardGrid';
import { DesignCard } from '../../components/designs/DesignCard';
import { CATALOG } from '../../data/catalog';
import { getDailyPicks } from '../../domain/dailyPicks';
import { useToday } from '../../hooks/useToday';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { homeStrings } from '../../localization/home';

/** Six picks fill every row with two or three columns. */
const MAX_COLUMN_COUNT = 3;

interface DailyPicksProps {
  gridWidth: number;
}

export function DailyPicks({ gridWidth }: DailyPicksProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const picks = useMemo(() => getDailyPicks(CATALOG, today), [today]);
  const { fontScale } = useWindowLayout();
  const cardWidth = getCardWidth(
    gridWidth,
    Math.min(MAX_COLUMN_COUNT, getColumnCount(gridWidth, fontScale)),
  );

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {homeStrings.picks}
        </AppText>
        <Touchable
          label={homeStrings.seeAllLabel}
          onPress={() => navigation.navigate('Gallery')}
          testID="home-see-all-button"
          style={styles.seeAll}
        >
          <AppText variant="label" color="primary">
            {homeStrings.seeAll}
          </AppText>
        </Touchable>
      </View>
      <View style={styles.grid}>
        {picks.map((design, index) => (
          <DesignCard
            key={design.id}
            design={design}
            width={cardWidth}
            testID={`home-pick-card-${index}`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  seeAll: { justifyContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
