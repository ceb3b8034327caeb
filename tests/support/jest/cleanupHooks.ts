import { runCleanups } from '../cleanup';
import { clearTimersAfterFile } from './clearTimersAfterFile';

clearTimersAfterFile();
afterEach(() => runCleanups('test'));
afterAll(() => runCleanups('file'));
