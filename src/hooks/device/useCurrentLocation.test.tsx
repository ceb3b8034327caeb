import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { backgroundAndForegroundApp } from '../../../tests/support/appState';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { POSITION_TIMEOUT_MS } from '../../services/location/findLocation';
import { useCurrentLocation } from './useCurrentLocation';

function LocationStatus({ shouldRequest = false }: { shouldRequest?: boolean }) {
  const { status, retry } = useCurrentLocation({ shouldRequest });
  return <Text onPress={retry}>{status}</Text>;
}

afterEach(() => jest.useRealTimers());

it('does not prompt for permission unless asked to', async () => {
  await renderWithProviders(<LocationStatus />, { fakes: { locationPermission: 'undetermined' } });

  expect(await screen.findByText('undetermined')).toBeOnTheScreen();
});

it('prompts for permission when shouldRequest is set', async () => {
  await renderWithProviders(<LocationStatus shouldRequest />, {
    fakes: { locationPermission: 'undetermined' },
  });

  expect(await screen.findByText('located')).toBeOnTheScreen();
});

it('prompts for permission on retry', async () => {
  await renderWithProviders(<LocationStatus />, { fakes: { locationPermission: 'undetermined' } });

  fireEvent.press(await screen.findByText('undetermined'));

  expect(await screen.findByText('located')).toBeOnTheScreen();
});

it('does not prompt again when the app returns to the foreground', async () => {
  const phone = await renderWithProviders(<LocationStatus shouldRequest />);
  await screen.findByText('located');

  phone.setFakes({ locationPermission: 'undetermined' });
  await backgroundAndForegroundApp();

  expect(await screen.findByText('undetermined')).toBeOnTheScreen();
});

it('notices a permission granted in Settings when the app returns to the foreground', async () => {
  const phone = await renderWithProviders(<LocationStatus />, { fakes: { locationPermission: 'denied' } });
  await screen.findByText('denied');

  phone.setFakes({ locationPermission: 'granted' });
  await backgroundAndForegroundApp();

  expect(await screen.findByText('located')).toBeOnTheScreen();
});

it('times out when no GPS fix arrives', async () => {
  const phone = await renderWithProviders(<LocationStatus />);
  phone.setFakes({ position: null });
  jest.useFakeTimers();

  fireEvent.press(screen.getByText('located'));
  await act(() => jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS));

  expect(screen.getByText('timedOut')).toBeOnTheScreen();
});
