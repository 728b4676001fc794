import { type ImportError, MAX_IMPORT_MEGABYTES } from '../domain/exportFile';
import type { ImportSummary } from '../domain/importPlan';
import { formatQuantity } from './format';

const errorMessages: Record<
  Exclude<ImportError['cause'], 'invalidRecord'>,
  string
> = {
  tooLarge: `This file is over ${MAX_IMPORT_MEGABYTES} MB, more than Thocket can import. Choose the file that Export made.`,
  unreadable:
    'This file couldn’t be read as text. Save the export to your phone and choose it again.',
  empty: 'This file is empty. Export again and choose the new file.',
  wrongFormat: 'This isn’t a Thocket export. Choose the file that Export made.',
  truncated:
    'This export is cut short or damaged. Export again and choose the new file.',
  newerVersion:
    'This export comes from a newer Thocket. Update the app, then import it.',
};

function listChanges(summary: ImportSummary): string[] {
  const quantities: [number, string][] = [
    [summary.addedDesignCount, 'new design'],
    [summary.updatedDesignCount, 'updated design'],
    [summary.favoriteCount, 'favourite'],
    [summary.recentCount, 'recent keyboard'],
    [summary.tapCount, 'tap'],
    [summary.sessionCount, 'session'],
    [summary.scoreCount, 'game score'],
  ];
  const lines = quantities
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatQuantity(count, noun));
  return summary.changesSettings ? [...lines, 'the file’s settings'] : lines;
}

export const importStrings = {
  previewTitle: 'Import this file?',
  previewMessage:
    'Nothing is removed. For a day that is in both, the higher tap count stays. You will get:',
  confirm: 'Import',
  nothingNewTitle: 'Nothing new',
  nothingNewMessage: 'Everything in this file is already here.',
  errorTitle: 'Nothing was imported',
  listChanges,
  formatImported: (summary: ImportSummary): string =>
    `Imported ${listChanges(summary).join(', ')}.`,
  formatError: (error: ImportError): string =>
    error.cause === 'invalidRecord'
      ? `This export has a damaged entry (${error.path}). Export again and choose the new file.`
      : errorMessages[error.cause],
};
