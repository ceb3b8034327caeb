import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../tests/support/renderWithProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './ui/Text';

it('mounts its children again when the user retries after a crash', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('shouldThrow is true');
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
