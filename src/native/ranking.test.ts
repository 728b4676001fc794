import { createReleaseRanking } from './ranking';

it.each([undefined, '', 'http://ranking.example', 'ranking.example'])(
  'has no ranking for the address %j',
  url => {
    expect(createReleaseRanking(url)).toBeNull();
  },
);

it('has a ranking for an https address', () => {
  expect(createReleaseRanking('https://ranking.example')).not.toBeNull();
});
