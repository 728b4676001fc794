import { createSampleData } from '../../dev/seeds';
import { serializeExport } from '../../src/domain/exportFile';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { TODAY } from './appDriver';

export const SAMPLE_DATA = createSampleData(TODAY);

export const SAMPLE_EXPORT = serializeExport(
  { ...SAMPLE_DATA, settings: { ...DEFAULT_SETTINGS, volume: 80 } },
  new Date(TODAY),
);
