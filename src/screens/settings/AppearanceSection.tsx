import type { ReactElement } from 'react';
import { Divider } from '../../components/controls/Divider';
import { RowContent } from '../../components/controls/RowContent';
import { SegmentedRow } from '../../components/controls/SegmentedRow';
import { ToggleRow } from '../../components/controls/ToggleRow';
import { THEME_PREFERENCES } from '../../domain/settings';
import { settingsStrings, themeNames } from '../../localization/settings';
import { SettingsSection } from './SettingsSection';
import { useSettings } from './useSettings';

export function AppearanceSection(): ReactElement {
  const [settings, updateSettings] = useSettings();
  return (
    <SettingsSection title={settingsStrings.appearance}>
      <RowContent
        icon="theme-light-dark"
        accent="indigo"
        title={settingsStrings.theme}
      />
      <SegmentedRow
        label={settingsStrings.theme}
        values={THEME_PREFERENCES}
        selectedValue={settings.theme}
        formatValue={theme => themeNames[theme]}
        onChange={theme => updateSettings({ theme })}
        testID="settings-theme"
      />
      <Divider />
      <ToggleRow
        icon="motion-pause-outline"
        accent="violet"
        title={settingsStrings.reducedMotion}
        description={settingsStrings.reducedMotionDescription}
        isOn={settings.reducedMotion}
        onChange={reducedMotion => updateSettings({ reducedMotion })}
        testID="settings-reduced-motion-toggle"
      />
    </SettingsSection>
  );
}
