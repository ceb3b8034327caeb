import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import { screen, within } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { getSpot } from '../support/catalogSpots';
import { pressButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { seedVisit } from '../support/seedVisit';
import { createTestUser } from '../support/testUsers';

it('acceptance 11: the monthly chart has 2 non-zero bars for visits in 2 months', async () => {
  const user = await createTestUser({ plan: 'premium' });
  for (const monthsAgo of [1, 1, 4]) {
    const visitDate = toCalendarDate(dayjs().subtract(monthsAgo, 'month').toDate());
    await seedVisit(user, getSpot('kagawa-zentsu-ji'), { visitDate });
  }
  await launchApp({ user });

  await pressTab('Profile');
  await pressButton('Statistics');

  const chart = within(await screen.findByTestId('month-chart')).UNSAFE_getByType(BarChart);
  const bars: barDataItem[] = chart.props.data;
  expect(bars.map(({ value }) => value)).toEqual([0, 0, 0, 0, 0, 0, 0, 1, 0, 0, 2, 0]);
});
