import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type { SocialSignIn } from './auth/SocialSignIn';
import type { Billing } from './billing/Billing';
import type { DatePickerProps } from './datePicker/DatePickerProps';
import type { FileStore } from './files/FileStore';
import type { ImageLibrary } from './images/ImageLibrary';
import type { LocationService } from './location/LocationService';
import type { MapViewProps } from './map/MapViewProps';
import type { MediaStore } from './media/MediaStore';
import type { PushService } from './push/PushService';
import type { ShareSheet } from './sharing/ShareSheet';
import type { KeyValueStore } from './storage/KeyValueStore';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Everything that the app takes from its surroundings. The entry point builds it and passes it to `App`. */
export interface AppServices extends FirebaseServices {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  mediaStore: MediaStore;
  imageLibrary: ImageLibrary;
  location: LocationService;
  shareSheet: ShareSheet;
  socialSignIn: SocialSignIn;
  /** Null when Premium is not on sale. */
  billing: Billing | null;
  /** Null when no push provider is connected. */
  pushService: PushService | null;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** For example `https://ja.wikipedia.org`. */
  wikipediaOrigin: string;
  /** The operator's contact address, shown in the terms and sent in Wikipedia's User-Agent. */
  supportEmail: string;
}
