import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { ToggleRow } from '../../components/controls/ToggleRow';
import { useRuntime } from '../../hooks/useRuntime';
import { refreshNotificationStrings as strings } from '../../localization/refreshNotification';
import { SettingsSection } from './SettingsSection';

export function RefreshNotificationCard(): ReactElement {
  const { refreshNotification, services } = useRuntime();
  const isEnabled = useStore(refreshNotification.enabledStore);
  const error = useStore(refreshNotification.errorStore);
  return (
    <SettingsSection title={strings.sectionTitle}>
      <ToggleRow
        icon="bell-outline"
        accent="green"
        title={strings.settingTitle}
        description={
          services.notifications.isPersistent
            ? strings.persistentDescription
            : strings.transientDescription
        }
        isOn={isEnabled}
        onChange={
          isEnabled
            ? refreshNotification.disableNotification
            : refreshNotification.enableNotification
        }
        testID="settings-notification-toggle"
      />
      {error && (
        <Notice
          tone={error === 'denied' ? 'warning' : 'error'}
          message={strings[error]}
          testID="settings-notification-notice"
        />
      )}
      {error === 'denied' && (
        <Button
          variant="secondary"
          icon="open-in-new"
          label={strings.openSettings}
          onPress={refreshNotification.openSystemSettings}
          testID="settings-notification-permission-button"
        />
      )}
    </SettingsSection>
  );
}
