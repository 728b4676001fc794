import { findForbiddenSources } from './forbiddenSources';

test.each([
  '/dev/fakes/billing.ts',
  '/server/main.ts',
  '/testing/renderApp.tsx',
  '/node_modules/pg/lib/index.js',
  '/node_modules/@fastify/rate-limit/index.js',
  '/node_modules/parent/node_modules/fastify/fastify.js',
])('%s is forbidden', source => {
  expect(findForbiddenSources(['/index.js', source])).toEqual([source]);
});

test.each([
  '/src/native/deviceServices.ts',
  '/modules/billing/index.ts',
  '/node_modules/expo/src/dev/index.ts',
  '/node_modules/pgp-like/index.js',
  '__prelude__',
])('%s is allowed', source => {
  expect(findForbiddenSources(['/index.js', source])).toEqual([]);
});

test('absolute paths are an error, not a pass', () => {
  const sources = ['/app/index.js', '/app/dev/fakes/billing.ts'];

  expect(() => findForbiddenSources(sources)).toThrow('"/index.js"');
});
