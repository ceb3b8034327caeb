import { toCalendarDate, type CalendarDate } from '@meguricho/domain/dates/calendarDate';
import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../../constants/queryKeys';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { usePersistValue, useStoredValue } from '../../../hooks/useStoredCopy';
import { badgeDatesSchema, fetchBadgeDates } from '../../../services/badges/badgeDates';

const STORAGE_NAME = 'badgeDates';

/** Returns a lookup that gives null for a badge whose date the device does not have yet. */
export function useBadgeDates(): (badgeCode: string) => CalendarDate | null {
  const { firestore } = useServices();
  const { uid, profile } = useSession();
  const storedDates = useStoredValue(STORAGE_NAME, badgeDatesSchema);
  const isDateMissing = storedDates !== undefined && profile.badgeCodes.some((code) => !storedDates?.[code]);
  // Badges are never removed and their dates never change, so only a new badge needs another read.
  const { data: fetchedDates } = useQuery({
    queryKey: queryKeys.badgeDates(profile.badgeCodes.length),
    queryFn: () => fetchBadgeDates(firestore, uid),
    enabled: isDateMissing,
    staleTime: Infinity,
  });
  usePersistValue(STORAGE_NAME, fetchedDates);

  return (badgeCode) => {
    const earnedAt = storedDates?.[badgeCode];
    return earnedAt === undefined ? null : toCalendarDate(new Date(earnedAt));
  };
}
