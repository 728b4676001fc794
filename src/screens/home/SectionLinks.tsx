import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { IconTile } from '../../components/controls/IconTile';
import { Touchable } from '../../components/controls/Touchable';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sectionTitles } from '../../localization/common';
import { SECTION_ICONS } from '../../styles/sections';
import { spacing } from '../../styles/tokens';

const LINKS = [
  { section: 'gallery', route: 'Gallery' },
  { section: 'studio', route: 'Studio' },
  { section: 'session', route: 'Session' },
  { section: 'play', route: 'Play' },
  { section: 'lab', route: 'Lab' },
  { section: 'game', route: 'Game' },
  { section: 'records', route: 'Records' },
  { section: 'ranking', route: 'Ranking' },
] as const;

export function SectionLinks(): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useWindowLayout();
  return (
    <View style={styles.grid}>
      {LINKS.map(({ section, route }) => (
        <Touchable
          key={section}
          label={sectionTitles[section]}
          onPress={() => navigation.navigate(route)}
          testID={`home-${section}-link`}
          style={[styles.link, isLargeText && styles.wideLink]}
        >
          <IconTile {...SECTION_ICONS[section]} size={48} />
          <AppText variant="smallLabel" isCentered>
            {sectionTitles[section]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  link: { width: '25%', alignItems: 'center', gap: spacing.xs },
  wideLink: { width: '50%' },
});
