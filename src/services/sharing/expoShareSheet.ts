import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from './ShareSheet';

const IOS_TYPE_IDENTIFIERS = { 'image/png': 'public.png', 'application/zip': 'public.zip-archive' };

export const expoShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] }),
};
