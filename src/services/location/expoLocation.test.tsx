import { getCurrentPositionAsync, getForegroundPermissionsAsync, PermissionStatus } from 'expo-location';

import { expoLocation } from './expoLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 34, longitude: 134 } })),
}));

it.each([
  { canAskAgain: true, expected: 'undetermined' },
  { canAskAgain: false, expected: 'denied' },
])('reports a denial as $expected when canAskAgain is $canAskAgain', async ({ canAskAgain, expected }) => {
  jest
    .mocked(getForegroundPermissionsAsync)
    .mockResolvedValue({ status: PermissionStatus.DENIED, granted: false, expires: 'never', canAskAgain });

  expect(await expoLocation.getPermission()).toBe(expected);
});

it('does not open Android’s location settings dialog', async () => {
  await expoLocation.getCurrentPosition();

  expect(getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
