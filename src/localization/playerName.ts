import { MAX_NAME_LENGTH, MIN_NAME_LENGTH } from '../domain/playerName';

/** Why a name was rejected. The name form and the ranking server both use these. */
export const playerNameStrings = {
  too_short: `Use at least ${MIN_NAME_LENGTH} characters.`,
  too_long: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  invalid_characters: 'Use only letters, digits and spaces.',
  offensive: 'That name could offend other players. Please choose another.',
};
