export interface ShareSheet {
  shareFile: (uri: string, mimeType: 'image/png' | 'application/zip') => Promise<void>;
}
