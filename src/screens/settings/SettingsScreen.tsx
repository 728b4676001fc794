import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionRow } from '../../components/controls/ActionRow';
import { AppText } from '../../components/controls/AppText';
import { Columns } from '../../components/controls/Columns';
import { Divider } from '../../components/controls/Divider';
import { ScrollScreen } from '../../components/controls/ScrollScreen';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sectionTitles } from '../../localization/common';
import { settingsStrings } from '../../localization/settings';
import { AppearanceSection } from './AppearanceSection';
import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';
import { RefreshNotificationCard } from './RefreshNotificationCard';
import { SettingsSection } from './SettingsSection';
import { SoundSection } from './SoundSection';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  // One column fits a tall window without scrolling; two would leave half of it empty.
  const { isTall } = useWindowLayout();
  return (
    <ScrollScreen
      isFullWidth={!isTall}
      title={sectionTitles.settings}
      testID="settings-screen"
    >
      <Columns isStacked={isTall}>
        <>
          <AppearanceSection />
          <SoundSection />
          <RefreshNotificationCard />
        </>
        <>
          <SubscriptionCard />
          <SettingsSection title={settingsStrings.data}>
            <ExportRow />
            <Divider />
            <ImportRow />
            <Divider />
            <DeleteAllRow />
          </SettingsSection>
          <SettingsSection title={settingsStrings.about}>
            <ActionRow
              icon="music-box-multiple-outline"
              accent="pink"
              title={settingsStrings.credits}
              description={settingsStrings.creditsDescription}
              onPress={() => navigation.navigate('Credits')}
              testID="settings-credits-row"
            />
          </SettingsSection>
        </>
      </Columns>
      <AppText variant="caption" color="secondaryText" isCentered>
        {settingsStrings.privacyNote}
      </AppText>
    </ScrollScreen>
  );
}
