import { runCleanups } from '../cleanup';

afterEach(() => runCleanups('test'));
afterAll(() => runCleanups('file'));
