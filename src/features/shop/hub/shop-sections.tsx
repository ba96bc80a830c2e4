import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { Row } from '../../../components/layout';
import { Chevron, ListRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { HANDLE_MATERIALS } from '../../../domain/shop/handle-materials';
import { STEELS } from '../../../domain/steels/steel-library';
import type { ShopSummary } from '../../../services/shop-summary';
import { type DrawingSubject, ShopDrawing } from '../drawings/shop-drawing';
import { openConsumables, openInventory } from './list-navigation';

export function ShopSections({ summary }: { summary: ShopSummary }): ReactNode {
  return (
    <Section title="In the shop">
      <ListCard>
        <SectionRow
          subject="steels"
          title="Steel library"
          subtitle="Grades and uses"
          count={STEELS.length}
          onPress={() => router.navigate('/steels')}
        />
        <SectionRow
          subject="anvil"
          title="Inventory"
          subtitle="Bar stock and tools"
          count={summary.itemCounts.total}
          onPress={openInventory}
        />
        <SectionRow
          subject="consumables"
          title="Consumables"
          subtitle="Fuel, belts and flux"
          count={summary.consumableCounts.total}
          onPress={openConsumables}
        />
        <SectionRow
          subject="handles"
          title="Handle materials"
          subtitle="Compare and choose"
          count={HANDLE_MATERIALS.length}
          onPress={() => router.navigate('/handle-materials')}
        />
        <SectionRow
          subject="suppliers"
          title="Suppliers"
          subtitle="Who sells what"
          count={summary.supplierCount}
          onPress={() => router.navigate('/suppliers')}
        />
      </ListCard>
    </Section>
  );
}

type SectionRowProps = {
  subject: DrawingSubject;
  title: string;
  subtitle: string;
  count: number;
  onPress: () => void;
};

function SectionRow({ subject, count, ...rowProps }: SectionRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<ShopDrawing subject={subject} size={52} />}
      trailing={
        <Row gap="xs">
          <Text variant="section">{count}</Text>
          <Chevron />
        </Row>
      }
    />
  );
}
