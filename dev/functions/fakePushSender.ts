import * as logger from 'firebase-functions/logger';

import type { PushSender } from '../../functions/src/push/PushSender';

/** Writes each notification to the emulator's log. */
export const fakePushSender: PushSender = {
  async send({ token, body, payload }) {
    logger.info(`Push to ${token}: ${body}`, payload);
  },
};
