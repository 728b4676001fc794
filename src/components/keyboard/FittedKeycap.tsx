import type { ComponentProps, ReactElement } from 'react';
import { MeasuredBox } from '../controls/MeasuredBox';
import { Keycap } from './Keycap';

interface FittedKeycapProps extends Omit<
  ComponentProps<typeof Keycap>,
  'size'
> {
  /** In dp. */
  minSize: number;
}

/** A `Keycap` as large as fits the free space of its parent. */
export function FittedKeycap({
  minSize,
  ...keycapProps
}: FittedKeycapProps): ReactElement {
  return (
    <MeasuredBox
      style={{ minWidth: minSize, minHeight: minSize }}
      renderContent={({ width, height }) => (
        <Keycap {...keycapProps} size={Math.min(width, height)} />
      )}
    />
  );
}
