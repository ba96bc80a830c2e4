import type { ReactNode } from 'react';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { ProgressBar } from '../../../components/progress-bar';
import { Text } from '../../../components/text';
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
      <ProgressBar fraction={totalCents > 0 ? paidCents / totalCents : 0} color="success" />
      <Text variant="small" color="textSecondary">
        {`${formatMoney(paidCents)} paid of ${formatMoney(totalCents)}`}
      </Text>
    </Card>
  );
}
