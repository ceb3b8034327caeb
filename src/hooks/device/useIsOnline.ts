import { useNetInfo } from '@react-native-community/netinfo';

/** NetInfo can be wrong, so use this to word a message, never to skip a request. */
export function useIsOnline(): boolean {
  return useNetInfo().isConnected !== false;
}
