import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Chevron } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { VirtualList } from '../../../components/virtual-list';
import { useToday } from '../../../context/today-context';
import { useFormatter } from '../../../context/use-formatter';
import { formatShortDate } from '../../../domain/local-date';
import type { Steel } from '../../../domain/steels/steel';
import type { OwnSteel } from '../../../domain/steels/steel-results';
import { formatCount, joinDetails } from '../../../domain/text';
import { EquipmentBadge } from '../equipment-badge';
import type { SteelListItem } from './list-items';

export function SteelList({
  items,
  header,
}: {
  items: SteelListItem[];
  header?: ReactElement;
}): ReactNode {
  return (
    <VirtualList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <ItemView item={item} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

function ItemView({ item }: { item: SteelListItem }): ReactNode {
  switch (item.type) {
    case 'heading':
      return <Section title={item.title} />;
    case 'library':
      return <LibrarySteelCard steel={item.steel} />;
    case 'own':
      return <OwnSteelCard ownSteel={item.ownSteel} />;
  }
}

function LibrarySteelCard({ steel }: { steel: Steel }): ReactNode {
  const { formatNumber } = useFormatter();
  const carbon = `${formatNumber(steel.composition.C ?? 0, 2)} % carbon`;
  return (
    <Card onPress={() => router.navigate(`/steels/${steel.id}`)} style={styles.card}>
      <Row gap="sm" justify="space-between">
        <Text variant="heading">{steel.grade}</Text>
        <EquipmentBadge steel={steel} />
      </Row>
      <Text variant="small">{steel.uses}</Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails([carbon, steel.equivalents.join(', ')])}
      </Text>
    </Card>
  );
}

function OwnSteelCard({
  ownSteel: { name, recordCount, lastDate },
}: {
  ownSteel: OwnSteel;
}): ReactNode {
  const today = useToday();
  return (
    <Card
      onPress={() => router.navigate({ pathname: '/steels/own', params: { name } })}
      style={styles.card}
    >
      <Row>
        <Column gap="xs" isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              formatCount(recordCount, 'heat treatment'),
              formatShortDate(lastDate, today),
            ])}
          </Text>
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
