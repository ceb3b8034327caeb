import type { FileStore } from '../files/FileStore';
import type { MediaStore } from '../media/MediaStore';
import type { KeyValueStore } from '../storage/KeyValueStore';
import type { JournalDatabase } from './journalDatabase';
import type { JournalRemote } from './JournalRemote';

export interface JournalDependencies {
  uid: string;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  mediaStore: MediaStore;
  remote: JournalRemote;
  createUuid: () => string;
}

export interface JournalEnvironment extends JournalDependencies {
  database: JournalDatabase;
}
