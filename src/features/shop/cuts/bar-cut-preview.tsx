import type { ReactNode } from 'react';
import { CardHeader } from '../../../components/card';
import { Row } from '../../../components/layout';
import { Stat } from '../../../components/stat';
import { Text } from '../../../components/text';
import { useFormatter } from '../../../context/use-formatter';
import { applyBarCut, type BarCut } from '../../../domain/shop/bar-cut';
import { calculateItemMassGrams, formatBarSize } from '../../../domain/shop/bar-item';
import { getItemName, type InventoryItem } from '../../../domain/shop/inventory-item';
import { formatCount } from '../../../domain/text';
import { getMassParts } from '../../../domain/units/mass';
import { BarCutDrawing } from './bar-cut-drawing';

const MISSING_FIGURE = '–';

/** `cut` is null until the user has typed a length that the bar can supply. */
export function BarCutPreview({ bar, cut }: { bar: InventoryItem; cut: BarCut | null }): ReactNode {
  const { options, formatMoney } = useFormatter();
  const massGrams = cut && calculateItemMassGrams(bar, cut.piece.lengthMm);
  const massParts =
    massGrams === null ? { value: MISSING_FIGURE } : getMassParts(massGrams, options);
  const priceCents = cut && cut.piece.priceCents;
  return (
    <>
      <CardHeader title={getItemName(bar)} detail={formatBarSize(bar, options)} />
      <BarCutDrawing cut={cut} />
      <Row>
        <Stat label="Mass of the piece" {...massParts} />
        {bar.unitPriceCents !== null && (
          <Stat
            label="Steel cost"
            value={priceCents === null ? MISSING_FIGURE : formatMoney(priceCents)}
          />
        )}
      </Row>
      <Text variant="small" color="textSecondary">
        {cut === null
          ? `On the rack: ${formatCount(bar.quantity, 'bar')}.`
          : `Leaves ${describeRemainingStock(bar, cut)}.`}
      </Text>
    </>
  );
}

function describeRemainingStock(bar: InventoryItem, cut: BarCut): string {
  const { updatedBar, offcut } = applyBarCut(bar, cut);
  const barsText = formatCount(updatedBar.quantity, 'full bar');
  if (cut.remainder === null) return updatedBar.quantity === 0 ? 'nothing' : barsText;
  return offcut === null ? 'one shorter bar' : `${barsText} and an offcut`;
}
