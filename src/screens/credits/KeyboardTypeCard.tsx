import { Fragment, type ReactElement } from 'react';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { Divider } from '../../components/controls/Divider';
import { SOUND_BANKS } from '../../data/soundBanks';
import type { KeyboardType } from '../../domain/soundBank';
import { keyboardTypeNames } from '../../localization/sound';
import { CreditRow } from './CreditRow';

interface KeyboardTypeCardProps {
  keyboardType: KeyboardType;
}

/** The credits of every bank of one keyboard type. */
export function KeyboardTypeCard({
  keyboardType,
}: KeyboardTypeCardProps): ReactElement {
  return (
    <Card>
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
  );
}
