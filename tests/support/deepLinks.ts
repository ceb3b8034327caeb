import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Waits for the signed-in app, then delivers `url` as the operating system does while the app is running. */
export async function openDeepLink(url: string): Promise<void> {
  await screen.findAllByText('Timeline', { includeHiddenElements: true });
  const [, listener] = jest.mocked(Linking.addEventListener).mock.calls.at(-1)!;
  await act(async () => listener({ url }));
}
