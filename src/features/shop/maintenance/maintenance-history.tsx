import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { Chevron, ListRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { useFormatter } from '../../../context/use-formatter';
import { formatFullDate } from '../../../domain/local-date';
import type { MaintenanceEntry } from '../../../domain/shop/maintenance';
import { DetailList } from '../detail-list';
import { useMaintenanceCostCents, useMaintenanceEntries } from '../shop-queries';

export function openMaintenanceForm(itemId: string): void {
  router.navigate(`/inventory/${itemId}/maintenance/new`);
}

/** `header` scrolls with the entries. */
export function MaintenanceHistory({
  itemId,
  header,
}: {
  itemId: string;
  header: ReactNode;
}): ReactNode {
  return (
    <DetailList
      listQuery={useMaintenanceEntries(itemId)}
      renderRow={(entry) => <MaintenanceCard entry={entry} />}
      emptyMessage="Nothing logged yet. Repairs and upkeep show here, with what they cost."
    >
      {header}
      <Section
        title="Maintenance"
        accessory={
          <>
            <TotalCost itemId={itemId} />
            <IconButton
              icon={Plus}
              label="Add maintenance"
              onPress={() => openMaintenanceForm(itemId)}
            />
          </>
        }
      />
    </DetailList>
  );
}

function TotalCost({ itemId }: { itemId: string }): ReactNode {
  const { formatMoney } = useFormatter();
  const { data: totalCents = 0 } = useMaintenanceCostCents(itemId);
  return totalCents > 0 && <Text weight="semibold">{`Total ${formatMoney(totalCents)}`}</Text>;
}

function MaintenanceCard({ entry }: { entry: MaintenanceEntry }): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <ListCard>
      <ListRow
        title={entry.action}
        subtitle={formatFullDate(entry.date)}
        trailing={
          <Row gap="xs">
            {entry.costCents !== null && <Text>{formatMoney(entry.costCents)}</Text>}
            <Chevron />
          </Row>
        }
        onPress={() => router.navigate(`/maintenance/${entry.id}/edit`)}
      />
    </ListCard>
  );
}
