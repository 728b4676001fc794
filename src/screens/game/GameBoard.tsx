import { colord } from 'colord';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { KeyOverlayGeometry } from '../../components/keyboard/KeyboardBody';
import { PlayableKeyboard } from '../../components/keyboard/PlayableKeyboard';
import { useRuntime } from '../../hooks/useRuntime';
import { gameStrings } from '../../localization/game';
import type { GameStore } from '../../stores/gameStore';
import { createPhaseDesign, LIT_CAP_COLOR, listLitKeys } from './gameDesign';
import { MissMarker } from './MissMarker';

interface GameBoardProps {
  game: GameStore;
}

const GLOW_COLOR = colord(LIT_CAP_COLOR).alpha(0.7).toRgbString();

/** The keyboard of every phase. It sounds like the user's current design. */
export function GameBoard({ game }: GameBoardProps): ReactElement {
  const { library } = useRuntime();
  const [{ switchBankId, vibration }] = useState(library.getCurrentDesign);
  const { grid, phase } = useStore(game.store);
  const litKeyIndices = listLitKeys(grid, phase);

  function renderKeyOverlay(
    keyIndex: number,
    geometry: KeyOverlayGeometry,
  ): ReactNode {
    if (litKeyIndices.includes(keyIndex)) {
      const boxShadow = `0 0 ${geometry.keySize * 0.25}px ${GLOW_COLOR}`;
      return <View style={[geometry.capTopStyle, { boxShadow }]} />;
    }
    if (phase.name === 'playing' && phase.round.missedKeyIndex === keyIndex) {
      return <MissMarker key={phase.round.missCount} {...geometry} />;
    }
    return null;
  }

  return (
    <PlayableKeyboard
      design={{ ...createPhaseDesign(grid, phase), switchBankId, vibration }}
      testArea="game"
      countsTaps
      onKeyPress={game.pressKey}
      renderKeyOverlay={renderKeyOverlay}
      formatKeyLabel={keyIndex =>
        gameStrings.formatKeyLabel(
          keyIndex + 1,
          litKeyIndices.includes(keyIndex),
        )
      }
    />
  );
}
