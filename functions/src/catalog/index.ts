export { onRouteSiteWritten } from './onRouteSiteWritten';
export { onRouteWritten } from './onRouteWritten';
export { onSpotRequestUpdated } from './onSpotRequestUpdated';
export { onSpotWritten } from './onSpotWritten';
