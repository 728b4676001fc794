import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExternalLink } from '../../components/controls/ExternalLink';
import { subscriptionStrings as strings } from '../../localization/subscription';
import type { LegalLinks } from '../../services/legalLinks';
import { spacing } from '../../styles/tokens';

interface LegalLinksRowProps {
  links: LegalLinks;
}

export function LegalLinksRow({ links }: LegalLinksRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <ExternalLink text={strings.privacyPolicy} url={links.privacyPolicyUrl} />
      <ExternalLink text={strings.termsOfUse} url={links.termsUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    // The links' touch targets already pad both edges.
    marginVertical: -spacing.sm,
  },
});
