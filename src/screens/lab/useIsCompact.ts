import { useWindowLayout } from '../../hooks/useWindowLayout';

const MIN_REGULAR_HEIGHT = 700;

/** True in a portrait window so short that the stage and the panel need their smaller variants. */
export function useIsCompact(): boolean {
  const { height, isLandscape } = useWindowLayout();
  return !isLandscape && height < MIN_REGULAR_HEIGHT;
}
