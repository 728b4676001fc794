import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

const legalLinksSchema = z.object({
  privacyPolicyUrl: httpsUrlSchema,
  termsUrl: httpsUrlSchema,
});

/** The pages that store review requires beside a subscription offer. */
export type LegalLinks = z.infer<typeof legalLinksSchema>;

/** Returns null unless both variables are https URLs. The bundler inlines them at build time. */
export function readLegalLinks(): LegalLinks | null {
  const result = legalLinksSchema.safeParse({
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  });
  return result.data ?? null;
}
