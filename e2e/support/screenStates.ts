import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { AppDriver } from './appDriver';

/** Maps a kebab-case state name to the steps that reach it from a fresh install. */
export type ScreenStates = Record<string, (app: AppDriver) => Promise<void>>;

const STATES_DIRECTORY = path.join(__dirname, '../states');

/** Lists the `states` export of every file in e2e/states, named `<file>-<state>`. */
export function listScreenStates() {
  return readdirSync(STATES_DIRECTORY).flatMap(fileName => {
    const states: ScreenStates = require(
      path.join(STATES_DIRECTORY, fileName),
    ).states;
    return Object.entries(states).map(([stateName, openState]) => ({
      name: `${path.parse(fileName).name}-${stateName}`,
      openState,
    }));
  });
}
