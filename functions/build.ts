import { buildSync } from 'esbuild';

import { getBundleOptions } from './bundleOptions';

buildSync(getBundleOptions(__dirname, 'src/index.ts'));
