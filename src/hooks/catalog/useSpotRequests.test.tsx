import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../tests/support/interactions';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { Button } from '../../components/ui/Button';
import { syncSpotRequests } from '../../services/spotRequests/spotRequests';
import { useSpotRequests, useSubmitSpotRequest } from './useSpotRequests';

jest.mock('../../services/spotRequests/spotRequests', () => ({
  ...jest.requireActual('../../services/spotRequests/spotRequests'),
  syncSpotRequests: jest.fn(() => new Promise(() => {})),
}));

const SPOT_REQUEST_ID = randomUUID();

function RequestButton() {
  useSpotRequests();
  const { mutate } = useSubmitSpotRequest(SPOT_REQUEST_ID);
  const pin = { lat: 34.2, lng: 133.8 };
  return (
    <Button
      label="Send"
      onPress={() => mutate({ name: '地蔵堂', category: 'temple', pin, prefectureCode: 37 })}
    />
  );
}

it('starts a new sync for a request that is submitted during the first one', async () => {
  await renderWithProviders(<RequestButton />);

  await pressButton('Send');

  await waitFor(() => expect(syncSpotRequests).toHaveBeenCalledTimes(2));
});
