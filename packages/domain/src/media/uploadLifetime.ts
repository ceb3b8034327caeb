const DAY_MS = 24 * 60 * 60 * 1000;

/** The server deletes an upload that nothing refers to this long after it was last sent. */
export const UNUSED_UPLOAD_RETENTION_MS = 30 * DAY_MS;

/** Well below the retention, so that the server never deletes an upload that a phone still relies on. */
const UPLOAD_REUSE_PERIOD_MS = 7 * DAY_MS;

/** Both times are from the phone's clock, which can be set back. */
export function isUploadReusable(uploadedAt: number, now: number): boolean {
  return Math.abs(now - uploadedAt) < UPLOAD_REUSE_PERIOD_MS;
}
