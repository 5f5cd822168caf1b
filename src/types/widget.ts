import { z } from 'zod/v3';

/** targets/widget/Snapshot.swift decodes the same keys. Times are epoch milliseconds. */
export const widgetItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  sourceName: z.string(),
  imageUrl: z.string().nullable(),
  /** The saved thumbnail of `imageUrl`. Widgets draw only this file and never download. */
  thumbnailFileName: z.string().nullable(),
  publishedAt: z.number(),
});
export type WidgetItem = z.output<typeof widgetItemSchema>;

export const widgetSnapshotSchema = z.object({ items: z.array(widgetItemSchema), writtenAt: z.number() });
export type WidgetSnapshot = z.output<typeof widgetSnapshotSchema>;
