import { EMULATOR_SUITES, getEmulatorEnvironment } from '../../../dev/emulators/emulatorSuites';

Object.assign(process.env, getEmulatorEnvironment(EMULATOR_SUITES.test));
