import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import type { Payment } from '../../../domain/commissions/payment';
import type { Tax } from '../../../domain/commissions/tax';
import { type AmountRow, getAmountRows } from '../../../domain/commissions/totals';
import {
  calculateEstimateCents,
  type EstimateLine,
  formatLineQuantity,
} from '../../../domain/estimate';

type EstimateCardProps = {
  lines: EstimateLine[];
  tax: Tax | null;
  /** Continues from the total to the balance. */
  payments?: Payment[];
  /** Further rows. */
  children?: ReactNode;
};

export function EstimateCard({
  lines,
  tax,
  payments = [],
  children,
}: EstimateCardProps): ReactNode {
  const { formatMoney, options } = useFormatter();
  return (
    <ListCard>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.label}
          subtitle={`${formatLineQuantity(line, options)} × ${formatMoney(line.unitCostCents)}`}
          trailing={<Text>{formatMoney(calculateEstimateCents([line]))}</Text>}
        />
      ))}
      {lines.length > 0 && (
        <Column gap="sm" style={styles.amounts}>
          {getAmountRows(lines, tax, payments, options).map((row, index) => (
            <AmountLine key={index} {...row} />
          ))}
        </Column>
      )}
      {children}
    </ListCard>
  );
}

export function AmountLine({ type, label, amountCents }: AmountRow): ReactNode {
  const { formatMoney } = useFormatter();
  const isTotal = type === 'total';
  return (
    <Row accessible>
      <Text
        color={isTotal ? 'text' : 'textSecondary'}
        weight={isTotal ? 'semibold' : 'regular'}
        isFlexible
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'figure' : 'body'}>{formatMoney(amountCents)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ amounts: { paddingVertical: SPACING.md } });
