import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import type { RootStackParamList } from './routeParams';

const LINK_PREFIX = 'meguricho://';

/** Firestore throws on an id with a slash, so a malformed id becomes one that matches no document. */
function parseDocumentId(text: string): string {
  return /^[\w-]{1,128}$/.test(text) ? text : 'unknown';
}

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  // The latest link, so that one opened before sign-in is followed afterwards.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      VisitDetail: { path: 'visits/:visitId', parse: { visitId: parseDocumentId } },
      SpotDetail: { path: 'spots/:spotId', parse: { spotId: parseDocumentId } },
      RouteDetail: { path: 'routes/:routeId', parse: { routeId: parseDocumentId } },
      UserProfile: { path: 'users/:userId', parse: { userId: parseDocumentId } },
    },
  },
};

export function getDeepLink(collection: 'visits' | 'spots' | 'routes' | 'users', id: string): string {
  return `${LINK_PREFIX}${collection}/${id}`;
}
