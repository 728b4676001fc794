import { z } from 'zod';
import { BANK_IDS } from '../../../src/domain/soundBank';
import { acousticProfileSchema } from './acousticProfile';
import acousticTableJson from './acousticTable.json';

const acousticTableSchema = z.record(
  z.enum(BANK_IDS),
  z.object({ press: acousticProfileSchema, release: acousticProfileSchema }),
);

/** Measured from the recorded build by writeAcousticTable.ts. */
export const ACOUSTIC_TABLE: z.infer<typeof acousticTableSchema> =
  acousticTableSchema.parse(acousticTableJson);
