import { randomUUID } from 'node:crypto';

import type { VisitImage } from '@meguricho/domain/visits/visit';

import { getImagePath } from '../../../src/services/files/filePaths';
import { createJournal } from '../../../src/services/journal/createJournal';
import { MediaRefusedError } from '../../../src/services/media/MediaStore';
import { NETWORK_TIMEOUT_MS } from '../../../src/services/runWithTimeout';
import { createJpegBytes } from '../fakeImageLibrary';
import { createMemoryFileStore } from '../memoryFileStore';
import { createMemoryKeyValueStore } from '../memoryKeyValueStore';
import type { SendRequest, SyncServer } from './SyncServer';

const JPEG_BYTES = createJpegBytes();

/** A `late` request times out and reaches the server afterwards; a `lost` one never does. */
export type RequestFault = 'none' | 'offline' | 'lost' | 'late' | 'responseLost';
export type UploadFault = 'none' | 'fail' | 'refuse';

export interface PhoneFaults {
  getRequestFault: () => RequestFault;
  getUploadFault: (mediaPath: string) => UploadFault;
  getLatencyMs: () => number;
  lateDeliveryDelayMs: number;
  /** The app is killed when this many further calls to storage, files and network have been made. */
  remainingCallCount: number;
}

export function createNoFaults(): PhoneFaults {
  return {
    getRequestFault: () => 'none',
    getUploadFault: () => 'none',
    getLatencyMs: () => 50,
    lateDeliveryDelayMs: 60_000,
    remainingCallCount: Infinity,
  };
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

/** A journal without React, on in-memory storage, whose every call can fail and whose process can be killed. */
export function createSimulatedPhone(server: SyncServer, keyValueStore = createMemoryKeyValueStore()) {
  const fileStore = createMemoryFileStore();
  const faults = createNoFaults();
  const uploadedPaths: string[] = [];
  const sleep = (durationMs: number) =>
    new Promise((resolve) => setTimeout(resolve, server.scaleDuration(durationMs)));

  const sendRequest: SendRequest = async (handle) => {
    const fault = faults.getRequestFault();
    await sleep(faults.getLatencyMs());
    if (fault === 'offline') throw new Error('The phone is offline');
    if (fault === 'none') {
      const result = await handle();
      await sleep(faults.getLatencyMs());
      return result;
    }

    const deliver = () => Promise.allSettled([(async () => handle())()]);
    if (fault === 'responseLost') await deliver();
    await sleep(NETWORK_TIMEOUT_MS);
    if (fault === 'late' && server.canDeliverLate) void sleep(faults.lateDeliveryDelayMs).then(deliver);
    throw new Error(`The request timed out with fault "${fault}"`);
  };

  function startProcess() {
    let isKilled = false;
    let notifyKilled = () => {};
    const whenKilled = new Promise<void>((resolve) => (notifyKilled = resolve));

    function kill() {
      isKilled = true;
      notifyKilled();
    }

    /** A killed process runs no more code, so its calls do nothing and never settle. */
    async function runStep<Result>(step: () => Promise<Result>): Promise<Result> {
      if (!isKilled && faults.remainingCallCount-- <= 0) kill();
      return isKilled ? new Promise(() => {}) : step();
    }

    const sendProcessRequest: SendRequest = (handle) => runStep(() => sendRequest(handle));
    const { remote, mediaStore } = server.connect(sendProcessRequest, fileStore);
    const journal = createJournal({
      uid: server.uid,
      createUuid: randomUUID,
      remote,
      keyValueStore: {
        ...keyValueStore,
        // iOS writes a batch key by key, so a kill can leave part of it.
        async multiSet(entries) {
          for (const [key, value] of entries) await runStep(() => keyValueStore.setItem(key, value));
        },
        multiRemove: (keys) => runStep(() => keyValueStore.multiRemove(keys)),
      },
      fileStore: {
        ...fileStore,
        copyFile: (sourceUri, path) => runStep(() => fileStore.copyFile(sourceUri, path)),
        removeFile: (path) => runStep(() => fileStore.removeFile(path)),
        async downloadFile(url, path) {
          const bytes = await sendProcessRequest(() => server.readMedia(url));
          await runStep(async () => fileStore.files.set(fileStore.getUri(path), bytes));
        },
      },
      mediaStore: {
        ...mediaStore,
        async upload(localUri, path) {
          uploadedPaths.push(path);
          const fault = faults.getUploadFault(path);
          if (fault === 'refuse') throw new MediaRefusedError(`Upload of ${path} was refused`);
          if (fault === 'fail') throw new TypeError('Network request timed out');
          return mediaStore.upload(localUri, path);
        },
      },
    });
    void journal.reload();
    return { journal, kill, whenKilled, isKilled: () => isKilled };
  }

  const phone = {
    keyValueStore,
    fileStore,
    faults,
    /** One item for each attempt. */
    uploadedPaths,
    /** `journal`, `whenKilled` and `isKilled` are replaced by `restart`. */
    ...startProcess(),
    restart() {
      phone.kill();
      faults.remainingCallCount = Infinity;
      Object.assign(phone, startProcess());
    },
    setOffline(isOffline: boolean) {
      faults.getRequestFault = () => (isOffline ? 'offline' : 'none');
    },
    /** Writes the files that the Record screen writes, and returns `image`. */
    addImageFiles<Image extends VisitImage>(image: Image): Image {
      for (const size of ['full', 'thumbnail'] as const) {
        fileStore.files.set(fileStore.getUri(getImagePath(server.uid, image.id, size)), JPEG_BYTES);
      }
      return image;
    },
    listImageFiles(imageId: string) {
      return (['full', 'thumbnail'] as const).filter((size) =>
        fileStore.files.has(fileStore.getUri(getImagePath(server.uid, imageId, size))),
      );
    },
  };
  return phone;
}
