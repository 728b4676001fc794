import { type ReactElement, useState } from 'react';
import { ActionRow } from '../../components/controls/ActionRow';
import { useRuntime } from '../../hooks/useRuntime';
import { settingsStrings } from '../../localization/settings';
import { exportData } from '../../runtime/dataTransfer';

export function ExportRow(): ReactElement {
  const runtime = useRuntime();
  const [isBusy, setIsBusy] = useState(false);

  async function shareExport(): Promise<void> {
    setIsBusy(true);
    try {
      await exportData(runtime);
    } catch {
      runtime.toasts.showToast(settingsStrings.exportFailed, 'error');
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <ActionRow
      icon="tray-arrow-up"
      accent="green"
      title={settingsStrings.exportTitle}
      description={settingsStrings.exportDescription}
      isBusy={isBusy}
      onPress={shareExport}
      testID="settings-export-row"
    />
  );
}
