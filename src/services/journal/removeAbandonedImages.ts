import { partition, uniq } from 'es-toolkit/array';

import { getDraftsKey } from '../drafts/storedDrafts';
import { listUnsavedEditKeys } from '../drafts/storedEdits';
import { getImageDirectory, getImageId } from '../files/filePaths';
import { removeImageFiles } from '../images/removeImageFiles';
import type { JournalEnvironment } from './JournalEnvironment';
import { listReferencedImageIds, type JournalTables } from './journalTables';

/** Reads the forms' values as text, so that a malformed one keeps its images too. */
async function readStoredForms({ uid, keyValueStore, database }: JournalEnvironment): Promise<string[]> {
  const [obsoleteEdits, edits] = partition(await listUnsavedEditKeys(keyValueStore, uid), ({ visitId }) =>
    database.tables.deletedVisitIds.rows.has(visitId),
  );
  for (const { key } of obsoleteEdits) await keyValueStore.removeItem(key);
  const values = await keyValueStore.multiGet([getDraftsKey(uid), ...edits.map(({ key }) => key)]);
  return values.map(([, json]) => json ?? '');
}

function listJournalImageIds(tables: JournalTables): string[] {
  const visitIds = [...tables.visits.rows.keys(), ...tables.visitOutbox.rows.keys()];
  return visitIds.flatMap((visitId) => listReferencedImageIds(tables, visitId));
}

/**
 * Removes the image files that nothing refers to, which a killed app leaves, and resolves to the names of the others.
 * Call it only at launch: an open form stores an image's files before its id.
 */
export async function removeAbandonedImages(environment: JournalEnvironment): Promise<string[]> {
  const { uid, fileStore, database } = environment;
  const { tables } = database;
  const fileNames = await fileStore.listFiles(getImageDirectory(uid));
  if (fileNames.length === 0) return [];

  let abandonedIds: string[] = [];
  // Inside an update, no save can move an image from a form to the outbox between the two checks.
  await database.update(async () => {
    const unreadableTexts = [...tables.unreadableEntries.rows.values()].map(({ json }) => json);
    const texts = [...(await readStoredForms(environment)), ...unreadableTexts];
    const journalIds = new Set(listJournalImageIds(tables));
    abandonedIds = uniq(fileNames.map(getImageId)).filter(
      (id) => !journalIds.has(id) && !texts.some((text) => text.includes(id)),
    );
    await removeImageFiles(fileStore, uid, abandonedIds);
  });
  return fileNames.filter((name) => !abandonedIds.includes(getImageId(name)));
}
