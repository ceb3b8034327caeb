// The functions that need no vendor, and so are the same in every entry point.
export { checkAccountDeletion } from './accountDeletion/checkAccountDeletion';
export { finishPendingDeletions, onDeletionRequestCreated } from './accountDeletion/deletionTriggers';
export { onRouteSiteWritten } from './catalog/onRouteSiteWritten';
export { onRouteWritten } from './catalog/onRouteWritten';
export { onSpotRequestUpdated } from './catalog/onSpotRequestUpdated';
export { onSpotWritten } from './catalog/onSpotWritten';
export { onBlockCreated } from './community/onBlockCreated';
export { onFollowWritten } from './community/onFollowWritten';
export { onLikeWritten } from './community/onLikeWritten';
export { deleteMedia, getMedia, uploadMedia } from './media/mediaEndpoints';
export { removeUnusedMedia } from './media/removeUnusedMedia';
export { onPushTokenWritten } from './push/onPushTokenWritten';
export { removePushToken } from './push/removePushToken';
export { onUserUpdated } from './users/onUserUpdated';
export { onVisitWritten } from './visits/onVisitWritten';
