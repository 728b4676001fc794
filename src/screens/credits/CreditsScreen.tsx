import { Fragment, type ReactElement } from 'react';
import { AppText } from '../../components/controls/AppText';
import { Columns } from '../../components/controls/Columns';
import { ScrollScreen } from '../../components/controls/ScrollScreen';
import { SOUND_ORIGIN } from '../../data/soundBanks';
import { splitIntoChunks } from '../../domain/chunks';
import { KEYBOARD_TYPES } from '../../domain/soundBank';
import { creditsStrings } from '../../localization/credits';
import { settingsStrings } from '../../localization/settings';
import { KeyboardTypeCard } from './KeyboardTypeCard';

const TYPES_BY_COLUMN = splitIntoChunks(
  KEYBOARD_TYPES,
  Math.ceil(KEYBOARD_TYPES.length / 2),
);

export function CreditsScreen(): ReactElement {
  return (
    <ScrollScreen
      isFullWidth
      title={settingsStrings.credits}
      testID="credits-screen"
    >
      <AppText color="secondaryText" testID="credits-origin-note">
        {creditsStrings.originNotes[SOUND_ORIGIN]}
      </AppText>
      <Columns>
        {TYPES_BY_COLUMN.map((keyboardTypes, columnIndex) => (
          <Fragment key={columnIndex}>
            {keyboardTypes.map(keyboardType => (
              <KeyboardTypeCard
                key={keyboardType}
                keyboardType={keyboardType}
              />
            ))}
          </Fragment>
        ))}
      </Columns>
    </ScrollScreen>
  );
}
