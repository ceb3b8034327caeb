import { EMULATOR_SUITES } from '../../dev/emulators/emulatorSuites';

/** `USE_DEV_STACK=1` points browser tests and screenshots at a running `npm run dev`. */
export const USES_DEV_STACK = process.env.USE_DEV_STACK === '1';

export const TARGET_SUITE = USES_DEV_STACK ? EMULATOR_SUITES.dev : EMULATOR_SUITES.test;
