import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { RouteCircuit } from '@meguricho/domain/visits/ownedDocuments';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/Toast';
import { DateField } from '../../../components/visits/DateField';
import { useJournal } from '../../../hooks/journal/useJournal';

const DIRECTIONS = ['forward', 'reverse'] as const;

interface NewCircuitSheetProps {
  routeId: string;
  onStarted: () => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function NewCircuitSheet({ routeId, onStarted, onClose }: NewCircuitSheetProps) {
  const { t } = useTranslation();
  const journal = useJournal();
  // One id for the sheet's lifetime, so that a double tap starts one circuit.
  const [id] = useState(() => randomUUID());
  const [startDate, setStartDate] = useState(() => toCalendarDate(new Date()));
  const [direction, setDirection] = useState<RouteCircuit['direction']>('forward');

  async function startCircuit() {
    try {
      await journal.putDocument('routeCircuits', {
        id,
        routeId,
        startDate,
        direction,
        createdAt: Date.now(),
      });
      onStarted();
      onClose();
    } catch {
      showToast('error', t('common.saveFailed'));
    }
  }

  return (
    <Sheet
      isVisible
      title={t('routes.circuit.start')}
      onClose={onClose}
      footer={<Button label={t('routes.circuit.confirmStart')} onPress={startCircuit} />}
    >
      <Text color="textSecondary">{t('routes.circuit.explanation')}</Text>
      <SectionHeader title={t('routes.circuit.startDate')} />
      <DateField value={startDate} onChange={setStartDate} />
      <SectionHeader title={t('routes.circuit.order')} />
      <SegmentedControl
        options={DIRECTIONS.map((value) => ({ value, label: t(`routes.circuit.direction.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
    </Sheet>
  );
}
