import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { RADII, useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import type { Balance } from '../../../domain/commissions/totals';

export function BalanceCard({ balance }: { balance: Balance }): ReactNode {
  const { totalCents, paidCents, balanceCents } = balance;
  const { formatMoney } = useFormatter();
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" isFlexible accessible>
          <Text variant="caption" color="textSecondary">
            {balanceCents < 0 ? 'Overpaid by' : 'Balance due'}
          </Text>
          <Text variant="title">{formatMoney(Math.abs(balanceCents))}</Text>
        </Column>
        {balanceCents === 0 && paidCents > 0 && <Badge label="Paid in full" color="success" />}
      </Row>
      <PaidBar fraction={totalCents > 0 ? paidCents / totalCents : 0} />
      <Text variant="small" color="textSecondary">
        {`${formatMoney(paidCents)} paid of ${formatMoney(totalCents)}`}
      </Text>
    </Card>
  );
}

function PaidBar({ fraction }: { fraction: number }): ReactNode {
  const { border, success } = useColors();
  const widthPercent = 100 * Math.min(1, Math.max(0, fraction));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: border }]}>
      <View style={[styles.bar, { backgroundColor: success, width: `${widthPercent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.pill } });
