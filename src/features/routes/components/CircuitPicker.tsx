import type { Circuit } from '@meguricho/domain/routes/circuits';
import type { RouteCircuit } from '@meguricho/domain/visits/ownedDocuments';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Chip, ChipScroller } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/Toast';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useJournal } from '../../../hooks/journal/useJournal';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/createFormatter';
import type { RouteView } from '../hooks/useRouteView';

/** Chooses the circuit whose ticks the screen shows, newest first. */
export function CircuitPicker({ view: { circuits, circuit, chooseCircuit } }: { view: RouteView }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const journal = useJournal();
  const completedCount = circuits.filter(({ isComplete }) => isComplete).length;
  const document = circuit?.document;

  async function deleteCircuit({ id }: RouteCircuit) {
    const isConfirmed = await confirm({
      title: t('routes.circuit.deleteTitle'),
      message: t('routes.circuit.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await journal.removeDocument('routeCircuits', id);
      chooseCircuit('latest');
    } catch {
      showToast('error', t('common.saveFailed'));
    }
  }

  function describeCircuit({ document }: Circuit): string {
    if (!document) return t('routes.circuit.firstCircuit');
    return joinDetails(
      t('routes.circuit.since', { date: format.formatDate(document.startDate) }),
      t(`routes.circuit.direction.${document.direction}`),
    );
  }

  return (
    <Card isFlush>
      <View style={styles.heading}>
        <SectionHeader
          title={t('routes.circuit.title')}
          detail={t('routes.circuit.completedCount', { count: completedCount })}
        />
      </View>
      <ChipScroller>
        <Chip
          label={t('routes.circuit.allTime')}
          isSelected={!circuit}
          onPress={() => chooseCircuit('allTime')}
        />
        {[...circuits].reverse().map(({ circuitNumber, isComplete }) => (
          <Chip
            key={circuitNumber}
            label={t('routes.circuit.name', { number: circuitNumber })}
            icon={isComplete ? 'checkmark-circle' : undefined}
            isSelected={circuitNumber === circuit?.circuitNumber}
            onPress={() => chooseCircuit(circuitNumber)}
          />
        ))}
      </ChipScroller>
      <View style={styles.details}>
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {circuit ? describeCircuit(circuit) : t('routes.circuit.allTimeDescription')}
        </Text>
        {document && (
          <IconButton
            isPlain
            icon="trash-outline"
            color="textSecondary"
            label={t('routes.circuit.delete')}
            onPress={() => deleteCircuit(document)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  description: { flex: 1 },
});
