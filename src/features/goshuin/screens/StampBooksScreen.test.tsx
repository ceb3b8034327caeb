import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../tests/support/builders';
import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { AccountProviders } from '../../../contexts/AccountProviders';
import { StampBooksScreen } from './StampBooksScreen';

it('offers Retry instead of an empty shelf when the books have never been downloaded', async () => {
  await renderWithProviders(
    <AccountProviders>
      <StampBooksScreen />
    </AccountProviders>,
    { profile: buildUser({ visitCount: 0 }) },
  );

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
});
