import { pickImportFile } from '../support/dataFiles';
import { SAMPLE_EXPORT } from '../support/sampleData';
import type { ScreenStates } from '../support/screenStates';

export const states: ScreenStates = {
  top: app => app.launch('/settings'),
  bottom: async app => {
    await app.launch('/settings');
    await app.getElement('settings-credits-row').scrollIntoViewIfNeeded();
  },
  'delete-dialog': async app => {
    await app.launch('/settings');
    await app.tapElement('settings-delete-row');
  },
  'import-preview': async app => {
    await app.launch('/settings');
    await pickImportFile(app, SAMPLE_EXPORT);
  },
  'import-error': async app => {
    await app.launch('/settings');
    await pickImportFile(app, SAMPLE_EXPORT.slice(0, 500));
  },
  'import-nothing-new': async app => {
    await app.launch('/settings');
    await pickImportFile(app, SAMPLE_EXPORT);
    await app.tapElement('import-confirm-button');
    await pickImportFile(app, SAMPLE_EXPORT);
  },
  credits: app => app.launch('/credits'),
};
