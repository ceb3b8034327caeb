import { fireEvent, screen, within } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressDialogButton(name: string): Promise<void> {
  fireEvent.press(within(await screen.findByTestId('confirm-dialog')).getByRole('button', { name }));
}
