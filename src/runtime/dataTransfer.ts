import { findCatalogDesign } from '../data/catalog';
import {
  type ImportError,
  MAX_IMPORT_BYTES,
  type ParsedExport,
  parseExport,
  serializeExport,
} from '../domain/exportFile';
import { type ImportPlan, planImport } from '../domain/importPlan';
import type { FileService } from '../services/files';
import { readUserData, toUserEntries } from '../stores/userStores';
import type { Runtime } from './createRuntime';

export type PreparedImport = { plan: ImportPlan } | { error: ImportError };

/** Rejects when the file cannot be written or shared. */
export async function exportData(runtime: Runtime): Promise<void> {
  const { services, tapCounter, today } = runtime;
  tapCounter.flushTaps();
  const text = serializeExport(readUserData(runtime), services.clock.getDate());
  await services.files.shareJsonFile(
    `thocket-${today.refreshDate()}.json`,
    text,
  );
}

async function pickExport(files: FileService): Promise<ParsedExport | null> {
  try {
    const file = await files.pickJsonFile();
    if (!file) {
      return null;
    }
    if ((file.byteCount ?? 0) > MAX_IMPORT_BYTES) {
      return { error: { cause: 'tooLarge' } };
    }
    const text = await file.readText();
    // Covers a provider that reports no size. UTF-8 takes at least one byte per code unit.
    return text.length > MAX_IMPORT_BYTES
      ? { error: { cause: 'tooLarge' } }
      : parseExport(text);
  } catch {
    return { error: { cause: 'unreadable' } };
  }
}

/** Asks for a file and works out what it would change, without writing. Resolves with null on cancel. */
export async function prepareImport(
  runtime: Runtime,
): Promise<PreparedImport | null> {
  const parsed = await pickExport(runtime.services.files);
  if (!parsed || 'error' in parsed) {
    return parsed;
  }
  const collisionIndex = parsed.data.designs.findIndex(design =>
    findCatalogDesign(design.id),
  );
  if (collisionIndex >= 0) {
    return {
      error: { cause: 'invalidRecord', path: `designs.${collisionIndex}.id` },
    };
  }
  runtime.tapCounter.flushTaps();
  return { plan: planImport(readUserData(runtime), parsed.data) };
}

/** Writes the whole plan, or returns false and changes nothing. */
export function applyImport(runtime: Runtime, plan: ImportPlan): boolean {
  // A link can open another screen during the preview, so the stored data may have changed.
  runtime.tapCounter.flushTaps();
  const { changes } = planImport(readUserData(runtime), plan.changes);
  return runtime.database.writeAll(toUserEntries(runtime, changes));
}
