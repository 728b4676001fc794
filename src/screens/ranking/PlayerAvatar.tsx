import { memo, type ReactElement } from 'react';
import { Keycap } from '../../components/keyboard/Keycap';
import { AVATAR_COLORS } from './artworkColors';

const AVATAR_SIZE = 40;

/** A keycap with the name's initial, in a colour derived from the name. */
export const PlayerAvatar = memo(function PlayerAvatarView({
  name,
}: {
  name: string;
}): ReactElement {
  const characters = Array.from(name);
  const nameHash = characters.reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return (
    <Keycap
      material="abs"
      color={AVATAR_COLORS[nameHash % AVATAR_COLORS.length] ?? AVATAR_COLORS[0]}
      legend={{ type: 'letter', value: characters[0] ?? '' }}
      heightMm={5}
      size={AVATAR_SIZE}
    />
  );
});
