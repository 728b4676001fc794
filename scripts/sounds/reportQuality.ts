/** Prints the quality figures of a build as JSON. The optional argument is its directory. */
import { readBuiltBanks } from './builtBanks';
import { OUTPUT_DIRECTORY } from './directories';
import { measureQuality } from './quality';
import { runCommand } from './runCommand';

runCommand(async () => {
  const figures = measureQuality(
    readBuiltBanks(process.argv[2] ?? OUTPUT_DIRECTORY),
  );
  console.log(JSON.stringify(figures, null, 2));
});
