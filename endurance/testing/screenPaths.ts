import { linking } from '../../src/navigation/linking';

const PATH_PATTERNS = Object.entries<string>(linking.config.screens);

/** The test id of every screen in the link configuration. */
export const SCREEN_TEST_IDS = PATH_PATTERNS.map(
  ([routeName]) => `${routeName.toLowerCase()}-screen`,
);

/** Returns the link path of every screen, with `designId` where a screen takes one. */
export function listScreenPaths(designId: string) {
  return PATH_PATTERNS.map(([, pattern]) =>
    pattern.replace(/:designId\??/, designId),
  );
}
