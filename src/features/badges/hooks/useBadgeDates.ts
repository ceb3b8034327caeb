import { toCalendarDate, type CalendarDate } from '@meguricho/domain/dates/calendarDate';
import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../../constants/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStoredCopy } from '../../../hooks/useStoredCopy';
import { badgeDatesSchema, fetchBadgeDates } from '../../../services/badges/badgeDates';

/** Returns a lookup that gives null for a badge whose date the device does not have yet. */
export function useBadgeDates(): (badgeCode: string) => CalendarDate | null {
  const { firestore } = useServices();
  const { uid, profile } = useSession();
  const badgeCount = profile.badgeCodes.length;
  // Badges are never removed and their dates never change, so only a new badge needs another read.
  const { data: fetchedDates } = useQuery({
    queryKey: queryKeys.badgeDates(badgeCount),
    queryFn: () => fetchBadgeDates(firestore, uid),
    enabled: badgeCount > 0,
    staleTime: Infinity,
  });
  const storedDates = useStoredCopy('badgeDates', badgeDatesSchema, fetchedDates);

  return (badgeCode) => {
    const earnedAt = (fetchedDates ?? storedDates)?.[badgeCode];
    return earnedAt === undefined ? null : toCalendarDate(new Date(earnedAt));
  };
}
