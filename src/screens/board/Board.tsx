import type { ReactElement } from 'react';
import { PlayableKeyboard } from '../../components/keyboard/PlayableKeyboard';
import { DesignBackground } from '../../components/scenes/DesignBackground';
import type { Design } from '../../domain/design';
import { useDesignScene } from '../../hooks/useDesignScene';
import { ColorSchemeContext } from '../../styles/theme';
import { BoardLayout } from './BoardLayout';

interface BoardProps {
  design: Design;
}

/** A design's keyboard over its scene. The controls take the scene's tone, not the app's theme. */
export function Board({ design }: BoardProps): ReactElement {
  const { tone } = useDesignScene(design);
  return (
    <ColorSchemeContext value={tone}>
      <DesignBackground design={design} isFullScreen />
      <BoardLayout design={design}>
        <PlayableKeyboard design={design} testArea="board" countsTaps />
      </BoardLayout>
    </ColorSchemeContext>
  );
}
