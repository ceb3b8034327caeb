import { account } from './account';
import { activity } from './activity';
import { auth } from './auth';
import { badges } from './badges';
import { common } from './common';
import { community } from './community';
import { exporting } from './exporting';
import { goshuin } from './goshuin';
import { importing } from './importing';
import { legal } from './legal';
import { map } from './map';
import { premium } from './premium';
import { profile } from './profile';
import { record } from './record';
import { routes } from './routes';
import { settings } from './settings';
import { sharing } from './sharing';
import { spotRequests } from './spotRequests';
import { spotSearch } from './spotSearch';
import { spots } from './spots';
import { statistics } from './statistics';
import { sync } from './sync';
import { timeline } from './timeline';
import { visits } from './visits';

export const en = {
  account,
  activity,
  auth,
  badges,
  common,
  community,
  exporting,
  goshuin,
  importing,
  legal,
  map,
  premium,
  profile,
  record,
  routes,
  settings,
  sharing,
  spotRequests,
  spotSearch,
  spots,
  statistics,
  sync,
  timeline,
  visits,
};
