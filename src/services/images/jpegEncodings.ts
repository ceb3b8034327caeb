export interface JpegEncoding {
  maxLongEdge: number;
  /** From 0 to 1. */
  quality: number;
}

/** A thumbnail's lower quality keeps a list's images under a fifth of the bytes of the full-size ones. */
export const JPEG_ENCODINGS = {
  full: { maxLongEdge: 2048, quality: 0.8 },
  thumbnail: { maxLongEdge: 800, quality: 0.5 },
  avatar: { maxLongEdge: 512, quality: 0.8 },
} satisfies Record<string, JpegEncoding>;
