import { fireEvent, screen } from '@testing-library/react-native';

import type { PickedImage } from '../../src/services/images/ImageLibrary';
import { fillField, pressButton } from './interactions';
import type { TestPhone } from './testPhone';

export const SPOT_SEARCH_LABEL = 'Search for a place';

export async function searchAndChooseSpot(query: string, rowName: RegExp): Promise<void> {
  await fillField(SPOT_SEARCH_LABEL, query);
  await pressButton(rowName);
  await screen.findByLabelText('Note');
}

/** Opens the form for Zentsū-ji in Kagawa, where a test phone is by default. */
export async function openZentsujiForm(): Promise<void> {
  await pressButton('Record a visit');
  await pressButton(/^Zentsū-ji, Temple/);
  await screen.findByLabelText('Note');
}

/** Picks images for a field that has none yet, and waits until the last one is in the form. */
export async function addFirstImages(
  phone: TestPhone,
  field: 'Photos' | 'Goshuin',
  count: number,
  overrides?: Partial<PickedImage>,
): Promise<PickedImage[]> {
  const images = phone.imageLibrary.queueImages(count, overrides);
  await pressButton(`${field}: add from library`);
  await screen.findByLabelText(`${field === 'Photos' ? 'Photo' : 'Goshuin'} ${count}`);
  return images;
}

export function pickDate(date: string): void {
  fireEvent.press(screen.getByLabelText(/^Date: /));
  fireEvent(screen.getByTestId('date-picker'), 'select', date);
}

/** Resolves when the result sheet is shown. */
export async function saveVisit(): Promise<void> {
  await pressButton('Save visit');
  await screen.findByRole('button', { name: 'Record another' });
}
