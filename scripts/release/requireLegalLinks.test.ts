import { spawnSync } from 'node:child_process';

const PRIVACY_POLICY_URL = 'https://example.com/privacy';

function runCheck(privacyPolicyUrl?: string, termsUrl?: string) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', require.resolve('./requireLegalLinks')],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_PUBLIC_PRIVACY_POLICY_URL: privacyPolicyUrl,
        EXPO_PUBLIC_TERMS_URL: termsUrl,
      },
    },
  );
}

test('two https URLs pass', () => {
  const { status } = runCheck(PRIVACY_POLICY_URL, 'https://example.com/terms');

  expect(status).toBe(0);
});

test.each([undefined, 'http://example.com/terms'])(
  'the terms URL %s fails and names the variable',
  termsUrl => {
    expect(runCheck(PRIVACY_POLICY_URL, termsUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('EXPO_PUBLIC_TERMS_URL'),
    });
  },
);
