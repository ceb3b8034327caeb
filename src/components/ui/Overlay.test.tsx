import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { pressButton } from '../../../tests/support/interactions';
import { renderWithProviders } from '../../../tests/support/renderWithProviders';
import { useConfirm } from '../../hooks/useConfirm';
import { Button } from './Button';
import { Overlay } from './Overlay';

function OverlayWithDialog({ onClose }: { onClose: () => void }) {
  const confirm = useConfirm();
  return (
    <Overlay onClose={onClose}>
      <Button label="Delete" onPress={() => confirm({ title: 'Delete it?', confirmLabel: 'Yes' })} />
    </Overlay>
  );
}

function pressAndroidBack() {
  return act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

it('closes on Android’s back button', async () => {
  const onClose = jest.fn();
  await renderWithProviders(<OverlayWithDialog onClose={onClose} />);

  await pressAndroidBack();

  expect(onClose).toHaveBeenCalled();
});

it('hides its content from TalkBack while a dialog is open', async () => {
  await renderWithProviders(<OverlayWithDialog onClose={jest.fn()} />);

  await pressButton('Delete');

  const hiddenView = screen.UNSAFE_getAllByProps({ importantForAccessibility: 'no-hide-descendants' })[0]!;
  expect(within(hiddenView).getByText('Delete', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('cancels only its open dialog on Android’s back button', async () => {
  const onClose = jest.fn();
  await renderWithProviders(<OverlayWithDialog onClose={onClose} />);
  await pressButton('Delete');
  await screen.findByTestId('confirm-dialog');

  await pressAndroidBack();

  expect(screen.queryByTestId('confirm-dialog')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});
