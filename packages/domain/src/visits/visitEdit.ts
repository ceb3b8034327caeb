import { z } from 'zod';

import { visitContentSchema, type Goshuin, type VisitContent, type VisitImage } from './visit';

function createListChangeSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z.object({ before: z.array(itemSchema), after: z.array(itemSchema) });
}

/** What the user changed, and nothing else, so that it can be applied over another phone's changes. */
export const visitEditSchema = z.object({
  id: z.string().min(1),
  fields: visitContentSchema.omit({ photos: true, goshuin: true }).partial(),
  photos: createListChangeSchema(visitContentSchema.shape.photos.element).optional(),
  goshuin: createListChangeSchema(visitContentSchema.shape.goshuin.element).optional(),
});
export type VisitEdit = z.infer<typeof visitEditSchema>;

interface ListChange<Item> {
  before: Item[];
  after: Item[];
}

function joinIds(images: readonly VisitImage[]): string {
  return images.map(({ id }) => id).join();
}

function serializeGoshuin(goshuin: readonly Goshuin[]): string {
  return JSON.stringify(goshuin.map(({ id, type, stampBookId }) => [id, type, stampBookId]));
}

/** Returns null when `after` has no change. Media fields are not the user's input and are ignored. */
export function createVisitEdit(id: string, before: VisitContent, after: VisitContent): VisitEdit | null {
  const { spotId, category, prefectureCode, region, visitDate, note, isPrivate } = after;
  const fields = {
    ...(spotId !== before.spotId && { spotId, category, prefectureCode, region }),
    ...(visitDate !== before.visitDate && { visitDate }),
    ...(note !== before.note && { note }),
    ...(isPrivate !== before.isPrivate && { isPrivate }),
  };
  const lists = {
    ...(joinIds(after.photos) !== joinIds(before.photos) && {
      photos: { before: before.photos, after: after.photos },
    }),
    ...(serializeGoshuin(after.goshuin) !== serializeGoshuin(before.goshuin) && {
      goshuin: { before: before.goshuin, after: after.goshuin },
    }),
  };
  return Object.keys({ ...fields, ...lists }).length > 0 ? { id, fields, ...lists } : null;
}

function findImage<Item extends VisitImage>(images: readonly Item[], id: string): Item | undefined {
  return images.find((image) => image.id === id);
}

/** A three-way merge by id. An image that `current` has lost is not restored: its media has been deleted. */
function mergeImages<Item extends VisitImage>(current: Item[], { before, after }: ListChange<Item>): Item[] {
  const isRemoved = ({ id }: Item) => findImage(before, id) && !findImage(after, id);
  const added = after.filter(({ id }) => !findImage(before, id));
  const merged = [
    ...current.filter((image) => !isRemoved(image)),
    ...added.filter(({ id }) => !findImage(current, id)),
  ];

  const isReordered = joinIds(after) !== joinIds([...before.filter((image) => !isRemoved(image)), ...added]);
  if (!isReordered) return merged;
  return [
    ...after.flatMap(({ id }) => findImage(merged, id) ?? []),
    ...merged.filter(({ id }) => !findImage(after, id)),
  ];
}

function mergeGoshuin(current: Goshuin[], change: ListChange<Goshuin>): Goshuin[] {
  return mergeImages(current, change).map((goshuin) => {
    const before = findImage(change.before, goshuin.id);
    const after = findImage(change.after, goshuin.id);
    if (!before || !after) return goshuin;
    return {
      ...goshuin,
      ...(after.type !== before.type && { type: after.type }),
      ...(after.stampBookId !== before.stampBookId && { stampBookId: after.stampBookId }),
    };
  });
}

export function applyVisitEdit<Content extends VisitContent>(current: Content, edit: VisitEdit): Content {
  return {
    ...current,
    ...edit.fields,
    photos: edit.photos ? mergeImages(current.photos, edit.photos) : current.photos,
    goshuin: edit.goshuin ? mergeGoshuin(current.goshuin, edit.goshuin) : current.goshuin,
  };
}
