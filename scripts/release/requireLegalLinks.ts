/** Native release builds run this, because store review rejects a subscription without these links. */
import { readLegalLinks } from '../../src/services/legalLinks';

if (readLegalLinks() === null) {
  // Xcode lists output lines that start with "error:" as build errors.
  console.error(
    'error: A release build requires EXPO_PUBLIC_PRIVACY_POLICY_URL and EXPO_PUBLIC_TERMS_URL to be https URLs; see docs/release.md.',
  );
  process.exitCode = 1;
}
