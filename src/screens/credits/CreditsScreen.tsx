import { Fragment, type ReactElement } from 'react';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { Divider } from '../../components/controls/Divider';
import { ScrollScreen } from '../../components/controls/ScrollScreen';
import { SOUND_BANKS, SOUND_ORIGIN } from '../../data/soundBanks';
import { KEYBOARD_TYPES } from '../../domain/soundBank';
import { creditsStrings } from '../../localization/credits';
import { settingsStrings } from '../../localization/settings';
import { keyboardTypeNames } from '../../localization/sound';
import { CreditRow } from './CreditRow';

export function CreditsScreen(): ReactElement {
  return (
    <ScrollScreen title={settingsStrings.credits} testID="credits-screen">
      <AppText color="secondaryText" testID="credits-origin-note">
        {creditsStrings.originNotes[SOUND_ORIGIN]}
      </AppText>
      {KEYBOARD_TYPES.map(keyboardType => (
        <Card key={keyboardType}>
          <AppText variant="heading" role="heading">
            {keyboardTypeNames[keyboardType]}
          </AppText>
          {SOUND_BANKS.filter(bank => bank.keyboardType === keyboardType).map(
            bank => (
              <Fragment key={bank.id}>
                <Divider />
                <CreditRow bank={bank} />
              </Fragment>
            ),
          )}
        </Card>
      ))}
    </ScrollScreen>
  );
}
