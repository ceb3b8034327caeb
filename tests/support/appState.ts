import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

/** React Native's own mock has no current state and cannot emit a change. */
export function installAppStateMock(): void {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => listeners.forEach((listener) => listener(status)));
}

export async function backgroundAndForegroundApp(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}
