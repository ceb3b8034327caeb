import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { buildVisitContent } from '../../../../tests/support/builders';
import { getSpot } from '../../../../tests/support/catalogSpots';
import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { AccountProviders } from '../../../contexts/AccountProviders';
import { useJournal } from '../../../hooks/journal/useJournal';
import { ProfileScreen } from './ProfileScreen';

const TEMPLE = getSpot('tokushima-ryozen-ji');

function ProfileWithVisits({ visitCount }: { visitCount: number }) {
  const { saveVisits } = useJournal();
  useEffect(() => {
    saveVisits(
      Array.from({ length: visitCount }, () => ({ id: randomUUID(), content: buildVisitContent(TEMPLE) })),
    );
  }, [saveVisits, visitCount]);
  return <ProfileScreen />;
}

function renderProfile(visitCount: number) {
  return renderWithProviders(
    <AccountProviders>
      <ProfileWithVisits visitCount={visitCount} />
    </AccountProviders>,
  );
}

it('counts visits that have not synced towards the next rank', async () => {
  await renderProfile(2);

  expect(await screen.findByLabelText('Visits 2')).toBeOnTheScreen();
  expect(screen.getByText('9 more places to Traveller')).toBeOnTheScreen();
});

it('mounts fewer than 30 rows for 5,000 visits', async () => {
  await renderProfile(5000);
  await screen.findByLabelText('Visits 5,000');

  expect((await screen.findAllByText('Ryōzen-ji')).length).toBeLessThan(30);
});
