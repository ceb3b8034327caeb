import { v5 as uuidV5 } from 'uuid';

// Changing a namespace changes every id and orphans every visit.
const SPOT_NAMESPACE = '6f1d5b0e-3c52-4c0a-9a57-0d8f4e7b21c3';
const ROUTE_NAMESPACE = 'b84c2a97-71e6-4d3f-8c19-5a2e9f60d7b4';

export function getSpotId(key: string): string {
  return uuidV5(key, SPOT_NAMESPACE);
}

export function getRouteId(key: string): string {
  return uuidV5(key, ROUTE_NAMESPACE);
}
