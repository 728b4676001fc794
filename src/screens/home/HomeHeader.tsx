import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeaderAd } from '../../components/ads/AdBanner';
import { AppText } from '../../components/controls/AppText';
import { HeaderBar } from '../../components/controls/HeaderBar';
import { IconButton } from '../../components/controls/IconButton';
import { commonStrings, sectionTitles } from '../../localization/common';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <AppText
        variant="largeTitle"
        role="heading"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.title}
      >
        {commonStrings.appName}
      </AppText>
      <HeaderAd />
      <IconButton
        icon="cog-outline"
        label={sectionTitles.settings}
        onPress={() => navigation.navigate('Settings')}
        testID="home-settings-button"
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
