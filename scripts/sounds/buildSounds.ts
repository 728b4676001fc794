import path from 'node:path';
import { parseArgs } from 'node:util';
import { findRecordingsDirectory, OUTPUT_DIRECTORY } from './directories';
import { runCommand } from './runCommand';
import { updateSounds } from './updateSounds';

runCommand(async () => {
  const { values: options } = parseArgs({
    options: {
      output: { type: 'string', default: OUTPUT_DIRECTORY },
      synthesize: { type: 'boolean', default: false },
    },
  });
  await updateSounds(
    options.synthesize ? null : findRecordingsDirectory(),
    path.resolve(options.output),
  );
});
