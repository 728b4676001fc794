/** Top-level directories whose code must not reach a phone. */
const FORBIDDEN_DIRECTORIES = [
  'dev',
  'server',
  'scripts',
  'testing',
  'e2e',
  'benchmarks',
];

/** Entries of `dependencies` in package.json that only the server uses. */
const SERVER_PACKAGES = [
  '@fastify',
  'fastify',
  'obscenity',
  'pg',
  'postgrator',
  'tsx',
];

function isForbidden(source: string): boolean {
  const [topDirectory = ''] = source.replace(/^\//, '').split('/');
  return (
    FORBIDDEN_DIRECTORIES.includes(topDirectory) ||
    SERVER_PACKAGES.some(name => source.includes(`node_modules/${name}/`))
  );
}

/**
 * Returns the development and server files among `sources`, the entries of a Metro source map.
 * Throws unless `sources` names `/index.js`, since paths in another form would match no rule.
 */
export function findForbiddenSources(sources: readonly string[]): string[] {
  if (!sources.includes('/index.js')) {
    throw new Error(
      'Expected sources to be relative to the project root and to include "/index.js"',
    );
  }
  return sources.filter(isForbidden);
}
