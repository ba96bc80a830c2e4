import type { ReactNode } from 'react';
import { Badge } from '../../../components/badge';
import { Notice } from '../../../components/banner';
import { Card, Divider } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Section } from '../../../components/section';
import { Stat } from '../../../components/stat';
import { useFormatter } from '../../../context/use-formatter';
import type { Commission } from '../../../domain/commissions/commission';
import { calculateEarnings } from '../../../domain/commissions/earnings';
import { sumSessionMinutes } from '../../../domain/projects/forging-session';
import { AmountLine } from './estimate-card';

export function EarningsSection({ commission }: { commission: Commission }): ReactNode {
  const { formatMoney, formatNumber } = useFormatter();
  const loggedMinutes = sumSessionMinutes(commission.sessions);
  const earnings = calculateEarnings(commission.project.estimateLines, loggedMinutes);
  return (
    <Section title="Earnings" accessory={<Badge label="Only you see this" />}>
      <Card>
        {earnings.hourlyEarningsCents === null ? (
          <Notice
            tone="textSecondary"
            message="Log the time of your sessions to see what this job pays by the hour."
          />
        ) : (
          <Row>
            <Stat label="Per logged hour" value={formatMoney(earnings.hourlyEarningsCents)} />
            <Stat label="Logged so far" value={formatNumber(loggedMinutes / 60, 2)} unit="h" />
          </Row>
        )}
        <Divider />
        <Column gap="sm">
          <AmountLine type="term" label="Price before tax" amountCents={earnings.priceCents} />
          <AmountLine type="term" label="Material lines" amountCents={-earnings.materialCents} />
          <AmountLine
            type="subtotal"
            label="Left for your work"
            amountCents={earnings.earningsCents}
          />
        </Column>
      </Card>
    </Section>
  );
}
