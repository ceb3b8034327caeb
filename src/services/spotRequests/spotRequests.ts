import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import {
  mergeSpotRequests,
  spotRequestSchema,
  type SpotRequest,
  type SpotRequestForm,
} from '@meguricho/domain/spotRequests/spotRequest';
import { collection, doc, query, where, type Firestore } from 'firebase/firestore';
import { z } from 'zod';

import type { AppServices } from '../AppServices';
import { fetchDocuments } from '../firestore/fetchDocuments';
import { setDocumentPresence } from '../firestore/setDocumentPresence';
import type { KeyValueStore } from '../storage/KeyValueStore';
import {
  getUserKey,
  readStoredValue,
  readStoredValuesByPrefix,
  writeStoredValue,
} from '../storage/storedValues';

export interface StoredSpotRequests {
  requests: SpotRequest[];
  /** False until the server's list has been read once on this device. */
  hasSynced: boolean;
}

// Each unsent request has its own key, so a sync in progress cannot overwrite one that is added meanwhile.
function getUnsentKey(uid: string, spotRequestId: string): string {
  return getUserKey(uid, `spotRequests/unsent/${spotRequestId}`);
}

function getSentKey(uid: string): string {
  return getUserKey(uid, 'spotRequests/sent');
}

function readUnsentRequests(store: KeyValueStore, uid: string): Promise<SpotRequest[]> {
  return readStoredValuesByPrefix(store, getUnsentKey(uid, ''), spotRequestSchema);
}

export async function readSpotRequests(store: KeyValueStore, uid: string): Promise<StoredSpotRequests> {
  const unsentRequests = await readUnsentRequests(store, uid);
  const sentRequests = await readStoredValue(store, getSentKey(uid), z.array(spotRequestSchema));
  return {
    requests: mergeSpotRequests(unsentRequests, sentRequests ?? []),
    hasSynced: sentRequests !== null,
  };
}

/** Stores a request on the device. `syncSpotRequests` sends it. */
export function queueSpotRequest(
  store: KeyValueStore,
  uid: string,
  id: string,
  { pin, ...fields }: SpotRequestForm,
): Promise<void> {
  const request: SpotRequest = { id, ...fields, ...pin, status: 'unsent', createdAt: Date.now() };
  return writeStoredValue(store, getUnsentKey(uid, id), request);
}

function sendRequest(firestore: Firestore, uid: string, request: SpotRequest): Promise<void> {
  const { id, name, category, lat, lng, prefectureCode } = request;
  const fields = { userId: uid, name, category, lat, lng, prefectureCode, status: 'pending' };
  return setDocumentPresence(doc(firestore, 'spotRequests', id), true, fields);
}

/**
 * Sends the unsent requests and stores the server's list. A request stays unsent until that list holds it.
 * Rejects when a request could not be sent, but only after storing the list.
 */
export async function syncSpotRequests(
  { firestore, keyValueStore }: Pick<AppServices, 'firestore' | 'keyValueStore'>,
  uid: string,
): Promise<void> {
  const unsentRequests = await readUnsentRequests(keyValueStore, uid);
  const sendResults = await Promise.allSettled(
    unsentRequests.map((request) => sendRequest(firestore, uid, request)),
  );

  const ownRequests = query(collection(firestore, 'spotRequests'), where('userId', '==', uid));
  const snapshots = await fetchDocuments(ownRequests);
  await writeStoredValue(keyValueStore, getSentKey(uid), parseSnapshots(spotRequestSchema, snapshots));
  for (const { id } of unsentRequests) {
    if (snapshots.some((document) => document.id === id))
      await keyValueStore.removeItem(getUnsentKey(uid, id));
  }

  const failure = sendResults.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
