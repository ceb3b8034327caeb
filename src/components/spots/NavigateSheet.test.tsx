import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { canOpenURL, openURL } from 'expo-linking';

import { buildSpot } from '../../../tests/support/builders';
import { pressButton, pressTab } from '../../../tests/support/interactions';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { readPreferences } from '../../services/preferences/preferences';
import { NavigateSheet } from './NavigateSheet';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

function renderSheet(installedSchemes: string[]) {
  jest.mocked(openURL).mockReset();
  jest
    .mocked(canOpenURL)
    .mockImplementation(async (url) => installedSchemes.some((scheme) => url.startsWith(scheme)));
  return renderWithProviders(<NavigateSheet spot={buildSpot()} isVisible onClose={() => {}} />);
}

it('opens driving directions on the web when no maps app is installed', async () => {
  await renderSheet([]);

  await pressButton('Open directions on the web');

  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(/^https:\/\/www\.google\.com\/maps\/dir\/.*driving$/),
  );
});

it('remembers the chosen app', async () => {
  const phone = await renderSheet(['maps:', 'waze:']);

  fireEvent.press(await screen.findByRole('radio', { name: 'Waze' }));

  await waitFor(async () =>
    expect(await readPreferences(phone.keyValueStore)).toMatchObject({ mapsApp: 'waze' }),
  );
});

it('walks with another app when the chosen one is for cars only', async () => {
  await renderSheet(['maps:', 'waze:']);
  fireEvent.press(await screen.findByRole('radio', { name: 'Waze' }));

  await pressTab('Walk');
  await pressButton('Open Apple Maps');

  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^maps:.*dirflg=w$/));
});

it('says so when the app does not open', async () => {
  await renderSheet(['maps:']);
  jest.mocked(openURL).mockRejectedValue(new Error('No activity found'));

  await pressButton('Open Apple Maps');

  expect(await screen.findByText(/Couldn’t open the directions/)).toBeOnTheScreen();
});
