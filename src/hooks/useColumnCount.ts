import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

interface ColumnLayout {
  /** 0 until the first layout. */
  width: number;
  columnCount: number;
  handleLayout(event: LayoutChangeEvent): void;
}

/** How many cells fit across a measured view. `minCellWidth` is in dp and grows with the font scale. */
export function useColumnCount(
  minCellWidth: number,
  maxColumnCount = Infinity,
): ColumnLayout {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const fittingCount = Math.floor(
    width / (minCellWidth * Math.max(fontScale, 1)),
  );
  return {
    width,
    columnCount: Math.min(Math.max(fittingCount, 1), maxColumnCount),
    handleLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
  };
}
