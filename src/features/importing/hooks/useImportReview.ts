import type { Spot } from '@meguricho/domain/catalog/spot';
import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import { skipDeletedIds } from '@meguricho/domain/importing/importIds';
import { reviewImport, type ImportRow } from '@meguricho/domain/importing/importReview';
import {
  findDateQuestion,
  findPossibleOrders,
  type DateOrder,
} from '@meguricho/domain/importing/spreadsheetDate';
import { useMemo, useState } from 'react';

import { useSession } from '../../../contexts/SessionContext';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useLoadSpots } from '../../../hooks/catalog/useSpot';
import { useJournal, useVisits } from '../../../hooks/journal/useJournal';

/** Sorts a file's rows by the journal as it is now and by the user's choices so far. */
export function useImportReview(fileRows: readonly ImportRow[]) {
  const { hasPremium } = useSession();
  const catalog = useCatalog();
  const { isVisitDeleted } = useJournal();
  const visits = useVisits();
  const [dateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const [chosenSpots, setChosenSpots] = useState<ReadonlyMap<number, Spot | null>>(new Map());

  // An export can name spots that the app does not bundle.
  useLoadSpots(useMemo(() => fileRows.map(({ spotId }) => spotId).filter(Boolean), [fileRows]));

  const { possibleOrders, dateQuestion } = useMemo(() => {
    const orders = findPossibleOrders(fileRows.map(({ dateReadings }) => dateReadings));
    return { possibleOrders: orders, dateQuestion: findDateQuestion(fileRows, orders) };
  }, [fileRows]);

  const items = useMemo(() => {
    const rows = fileRows.map((row) => ({
      ...row,
      spot: row.spot ?? catalog.getSpot(row.spotId) ?? null,
      importId: skipDeletedIds(row.importId, isVisitDeleted),
    }));
    const dateOrders = dateOrder ? [dateOrder] : possibleOrders;
    return reviewImport(rows, {
      dateOrders,
      chosenSpots,
      visits,
      hasPremium,
      today: toCalendarDate(new Date()),
    });
  }, [fileRows, catalog, isVisitDeleted, dateOrder, possibleOrders, chosenSpots, visits, hasPremium]);

  /** A null `spot` leaves the rows out. */
  function chooseSpot(rowNumbers: readonly number[], spot: Spot | null) {
    setChosenSpots(
      (choices) => new Map([...choices, ...rowNumbers.map((rowNumber) => [rowNumber, spot] as const)]),
    );
  }

  const hasUnsavedChoices = items.some(
    ({ row, group }) => group === 'ready' && chosenSpots.has(row.rowNumber),
  );
  return { items, dateQuestion, dateOrder, setDateOrder, chooseSpot, hasUnsavedChoices };
}
