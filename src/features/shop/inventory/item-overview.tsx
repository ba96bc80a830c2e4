import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, ListCard } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { ListRow, ValueRow } from '../../../components/list-row';
import { NoteCard } from '../../../components/note-card';
import { Stat } from '../../../components/stat';
import { Text } from '../../../components/text';
import { useFormatter } from '../../../context/use-formatter';
import { calculateItemMassGrams } from '../../../domain/shop/bar-item';
import { getItemName, type InventoryItem } from '../../../domain/shop/inventory-item';
import { getSteelName, type SteelChoice } from '../../../domain/steels/steel-choice';
import { getMassParts } from '../../../domain/units/mass';
import { ItemDrawing, ShopDrawing } from '../drawings/shop-drawing';
import { SupplierLinkRow } from '../suppliers/supplier-link-row';
import { ConditionBadge, formatItemSubtitle } from './item-labels';

type ItemProps = { item: InventoryItem };

export function ItemOverview({ item }: ItemProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <>
      <ItemHeader item={item} />
      <BarFigures item={item} />
      <ListCard>
        <ValueRow label="Quantity" value={String(item.quantity)} />
        {item.unitPriceCents !== null && (
          <ValueRow label="Price each" value={formatMoney(item.unitPriceCents)} />
        )}
        {item.millHeatNumber !== '' && (
          <ValueRow label="Mill heat number" value={item.millHeatNumber} />
        )}
        {getSteelName(item.steel) !== '' && <SteelLinkRow steel={item.steel} />}
        {item.supplierId !== null && <SupplierLinkRow supplierId={item.supplierId} />}
      </ListCard>
      <NoteCard title="Note" text={item.note} />
    </>
  );
}

function ItemHeader({ item }: ItemProps): ReactNode {
  const { options } = useFormatter();
  return (
    <Row align="flex-start">
      <ItemDrawing item={item} size={88} />
      <Column gap="xs" align="flex-start" isFlexible>
        <Text role="heading" variant="heading">
          {getItemName(item)}
        </Text>
        <Text variant="small" color="textSecondary">
          {formatItemSubtitle(item, options)}
        </Text>
        <ConditionBadge item={item} />
      </Column>
    </Row>
  );
}

/** Renders nothing for a tool, for used-up stock and for a bar that lacks a dimension. */
function BarFigures({ item }: ItemProps): ReactNode {
  const { options, formatLengthValue, lengthUnit } = useFormatter();
  const massGrams = calculateItemMassGrams(item);
  const { quantity, stock } = item;
  if (massGrams === null || stock.lengthMm === null || quantity === 0) return null;
  return (
    <Card>
      <Row align="flex-start">
        <Stat label="Length" value={formatLengthValue(stock.lengthMm)} unit={lengthUnit} />
        <Stat label={quantity > 1 ? 'Mass each' : 'Mass'} {...getMassParts(massGrams, options)} />
        {quantity > 1 && (
          <Stat label={`All ${quantity} bars`} {...getMassParts(massGrams * quantity, options)} />
        )}
      </Row>
    </Card>
  );
}

function SteelLinkRow({ steel }: { steel: SteelChoice }): ReactNode {
  const href =
    steel.id === null
      ? { pathname: '/steels/own', params: { name: steel.text } }
      : `/steels/${steel.id}`;
  return (
    <ListRow
      leading={<ShopDrawing subject="steels" size={40} />}
      title={getSteelName(steel)}
      subtitle="Steel"
      onPress={() => router.navigate(href)}
    />
  );
}
