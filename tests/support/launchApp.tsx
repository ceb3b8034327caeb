import { act, cleanupAsync, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { registerCleanup } from './cleanup';
import { setNetInfoConnected } from './jest/netInfo';
import { TestDatePicker } from './TestDatePicker';
import { TestMapView } from './TestMapView';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

/** NetInfo notices airplane mode, but reports a connection that hangs as online. */
function connectNetInfo({ network }: TestPhone): void {
  const updateNetInfo = () => setNetInfoConnected(network.store.getState().mode !== 'offline');
  updateNetInfo();
  registerCleanup(network.store.subscribe(() => act(updateNetInfo)));
}

/** Responses from the emulators arrive at any moment, so React must not expect every update inside `act`. */
function allowUpdatesOutsideAct(): void {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  registerCleanup(() => Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true }));
}

function renderApp(phone: TestPhone): void {
  allowUpdatesOutsideAct();
  connectNetInfo(phone);
  render(<App services={{ ...phone.services, MapView: TestMapView, DatePicker: TestDatePicker }} />);
  registerCleanup(cleanupAsync);
}

/** Renders the whole app on `phone`, or on a new phone built from the other options. */
export async function launchApp(options: TestPhoneOptions | { phone: TestPhone } = {}): Promise<TestPhone> {
  const phone = 'phone' in options ? options.phone : await createTestPhone(options);
  renderApp(phone);
  await act(() => phone.services.auth.authStateReady());
  return phone;
}

/** A cold start: only what the app stored survives. As on a phone, the app renders before Firebase Auth is ready. */
export async function relaunchApp(phone: TestPhone): Promise<void> {
  screen.unmount();
  await phone.restartProcess();
  renderApp(phone);
}
