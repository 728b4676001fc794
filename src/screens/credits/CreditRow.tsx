import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { ExternalLink } from '../../components/controls/ExternalLink';
import { IconButton } from '../../components/controls/IconButton';
import { RowContent } from '../../components/controls/RowContent';
import type { SoundBank } from '../../data/soundBanks';
import { useRuntime } from '../../hooks/useRuntime';
import { creditsStrings } from '../../localization/credits';
import { spacing } from '../../styles/tokens';

interface CreditRowProps {
  bank: SoundBank;
}

export function CreditRow({ bank }: CreditRowProps): ReactElement {
  const { audioEngine } = useRuntime();
  const { switchName, credit } = bank;
  return (
    <View testID={`credits-row-${bank.id}`} style={styles.row}>
      <RowContent title={switchName} description={bank.recordedHardware}>
        <IconButton
          icon="play"
          variant="secondary"
          label={creditsStrings.formatPlayLabel(switchName)}
          onPress={() => audioEngine.previewBank(bank.id)}
        />
      </RowContent>
      <AppText variant="caption" color="secondaryText">
        {creditsStrings.formatAuthor(credit.author)}
      </AppText>
      <View style={styles.links}>
        <ExternalLink
          text={creditsStrings.source}
          label={creditsStrings.formatSourceLabel(switchName)}
          url={credit.source}
        />
        <ExternalLink
          text={credit.license}
          label={creditsStrings.formatLicenseLabel(switchName, credit.license)}
          url={credit.licenseUrl}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already pad the bottom edge.
  row: { marginBottom: -spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
