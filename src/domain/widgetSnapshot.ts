import { z } from 'zod';
import { type DateKey, dateKeySchema } from './calendar';
import { type Design, designSchema, idSchema, KEY_GRIDS } from './design';

/** What the widgets of both platforms draw. ios/ThocketWidgets/WidgetSnapshot.swift decodes it. */
export const widgetSnapshotSchema = z.object({
  /** The local date that `tapCount` belongs to. */
  date: dateKeySchema,
  tapCount: z.int().min(0),
  featuredDesign: z.object({
    id: idSchema,
    name: z.string(),
    columnCount: z.int().min(1),
    rowCount: z.int().min(1),
    /** `#RRGGBB`, in row-major order. */
    capColors: designSchema.shape.capColors,
  }),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export function createWidgetSnapshot(
  date: DateKey,
  tapCount: number,
  { id, name, size, capColors }: Design,
): WidgetSnapshot {
  return {
    date,
    tapCount,
    featuredDesign: { id, name, ...KEY_GRIDS[size], capColors },
  };
}

/** Returns 0 when `snapshot` was published on a date other than `date`. */
export function getTapCountOn(snapshot: WidgetSnapshot, date: DateKey): number {
  return snapshot.date === date ? snapshot.tapCount : 0;
}
