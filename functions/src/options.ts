import { FUNCTIONS_REGION } from '@meguricho/domain/firestore/functionsRegion';

export const HTTPS_OPTIONS = { region: FUNCTIONS_REGION };

/** Failed events are delivered again, in any order, so every trigger must be idempotent. */
export const TRIGGER_OPTIONS = { region: FUNCTIONS_REGION, retry: true };
