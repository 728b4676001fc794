import { memo, type ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { KEY_GRIDS } from '../../domain/design';
import { DRUM_KIT_SIZE, DRUM_VOICES } from '../../domain/drumKit';
import { STEPS_PER_BAR, type Groove, type Hit } from '../../domain/groove';
import { useColors } from '../../styles/theme';
import { KIT_ROW_COLORS } from './kitDesign';

interface PatternGridProps {
  groove: Groove;
  width: number;
  height: number;
}

const { columnCount, rowCount } = KEY_GRIDS[DRUM_KIT_SIZE];
/** The part of a cell that its mark covers, on each axis. */
const MARK_RATIO = 0.72;
const CELL_STYLES = [
  { opacity: 0.6, isMatch: (hit: Hit) => hit.dynamic !== 'accent' },
  { opacity: 1, isMatch: (hit: Hit) => hit.dynamic === 'accent' },
];

function getRowIndex({ voice }: Hit): number {
  return Math.floor(DRUM_VOICES.indexOf(voice) / columnCount);
}

/** A groove's steps, with one lane per keyboard row. Accents are brighter. */
export const PatternGrid = memo(function PatternGridView({
  groove,
  width,
  height,
}: PatternGridProps): ReactElement {
  const colors = useColors();
  const cellWidth = width / STEPS_PER_BAR;
  const cellHeight = height / rowCount;
  const thickness = Math.min(cellWidth, cellHeight) * MARK_RATIO;
  const length = Math.max(cellWidth * MARK_RATIO - thickness, 0.01);

  /** Returns one stroke per matching step. One path for many marks keeps the node count low. */
  function createLanePath(
    rowIndex: number,
    isMarked: (hits: Hit[]) => boolean,
  ): string {
    const y = (rowIndex + 0.5) * cellHeight;
    return groove.steps
      .map((hits, stepIndex) =>
        isMarked(hits.filter(hit => getRowIndex(hit) === rowIndex))
          ? `M${(stepIndex + 0.5) * cellWidth - length / 2} ${y}h${length}`
          : '',
      )
      .join('');
  }

  const restPath = KIT_ROW_COLORS.map((_, rowIndex) =>
    createLanePath(rowIndex, hits => hits.length === 0),
  ).join('');

  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      strokeWidth={thickness}
      strokeLinecap="round"
    >
      <Path d={restPath} stroke={colors.text} strokeOpacity={0.12} />
      {KIT_ROW_COLORS.flatMap((color, rowIndex) =>
        CELL_STYLES.map(({ opacity, isMatch }) => (
          <Path
            key={`${rowIndex}-${opacity}`}
            d={createLanePath(rowIndex, hits => hits.some(isMatch))}
            stroke={color}
            strokeOpacity={opacity}
          />
        )),
      )}
    </Svg>
  );
});
