import { z } from 'zod';
import { parseJson } from './json';
import { type UserData, userDataSchema } from './userData';

const FORMAT_NAME = 'thocket-export';
const FORMAT_VERSION = 1;

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

const headerSchema = z.looseObject({
  format: z.literal(FORMAT_NAME),
  version: z.int().min(1),
});

export type ImportError =
  | {
      cause:
        | 'tooLarge'
        | 'unreadable'
        | 'empty'
        | 'wrongFormat'
        | 'truncated'
        | 'newerVersion';
    }
  | { cause: 'invalidRecord'; path: string };

export type ParsedExport = { data: UserData } | { error: ImportError };

/** Photos stay on the device, so exported designs refer to none. */
export function serializeExport(data: UserData, exportedAt: Date): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...data,
    designs: data.designs.map(design => ({ ...design, scenePhotoUri: null })),
  });
}

export function parseExport(fileText: string): ParsedExport {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    return { error: { cause: 'empty' } };
  }
  const json = parseJson(text, z.unknown());
  if (json === undefined) {
    const isExportPrefix =
      text.startsWith('{') && text.includes(`"${FORMAT_NAME}"`);
    return { error: { cause: isExportPrefix ? 'truncated' : 'wrongFormat' } };
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    return { error: { cause: 'wrongFormat' } };
  }
  if (header.data.version > FORMAT_VERSION) {
    return { error: { cause: 'newerVersion' } };
  }
  const result = userDataSchema.safeParse(json);
  if (!result.success) {
    return {
      error: {
        cause: 'invalidRecord',
        path: result.error.issues[0]?.path.join('.') ?? '',
      },
    };
  }
  return { data: result.data };
}
