import { type ReactElement, useState } from 'react';
import { ActionRow } from '../../components/controls/ActionRow';
import type { ImportPlan } from '../../domain/importPlan';
import { useRuntime } from '../../hooks/useRuntime';
import { importStrings } from '../../localization/dataImport';
import { settingsStrings } from '../../localization/settings';
import {
  applyImport,
  type PreparedImport,
  prepareImport,
} from '../../runtime/dataTransfer';
import { ImportDialog } from './ImportDialog';

export function ImportRow(): ReactElement {
  const runtime = useRuntime();
  const [isBusy, setIsBusy] = useState(false);
  const [preparedImport, setPreparedImport] = useState<PreparedImport | null>(
    null,
  );

  async function pickFile(): Promise<void> {
    setIsBusy(true);
    setPreparedImport(await prepareImport(runtime));
    setIsBusy(false);
  }

  function confirmImport(plan: ImportPlan): void {
    setPreparedImport(null);
    if (applyImport(runtime, plan)) {
      runtime.toasts.showToast(
        importStrings.formatImported(plan.summary),
        'success',
      );
    }
  }

  return (
    <>
      <ActionRow
        icon="tray-arrow-down"
        accent="blue"
        title={settingsStrings.importTitle}
        description={settingsStrings.importDescription}
        isBusy={isBusy}
        onPress={pickFile}
        testID="settings-import-row"
      />
      {preparedImport && (
        <ImportDialog
          preparedImport={preparedImport}
          onConfirm={confirmImport}
          onClose={() => setPreparedImport(null)}
        />
      )}
    </>
  );
}
