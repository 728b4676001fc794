import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { HeaderBar } from '../../components/controls/HeaderBar';
import { IconButton } from '../../components/controls/IconButton';
import { commonStrings, sectionTitles } from '../../localization/common';

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <AppText variant="largeTitle" role="heading" style={styles.title}>
        {commonStrings.appName}
      </AppText>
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
