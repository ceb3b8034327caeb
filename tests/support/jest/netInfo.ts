import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

// Replaces @react-native-community/netinfo, whose own mock cannot emit a change.

function buildState(isConnected: boolean) {
  return {
    type: isConnected ? 'wifi' : 'none',
    isConnected,
    isInternetReachable: isConnected,
    details: null,
  };
}

type NetInfoState = ReturnType<typeof buildState>;

const store = createStore(() => buildState(true));

export function setNetInfoConnected(isConnected: boolean): void {
  store.setState(buildState(isConnected));
}

export function addEventListener(listener: (state: NetInfoState) => void): () => void {
  listener(store.getState());
  return store.subscribe((state) => listener(state));
}

export async function fetch(): Promise<NetInfoState> {
  return store.getState();
}

export const refresh = fetch;

export function useNetInfo(): NetInfoState {
  return useStore(store);
}

export default { addEventListener, fetch, refresh };
