import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Card } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import type { QuenchMedium } from '../../../domain/heat-treatment/quench-medium';
import { QUENCH_SAFETY_CHECKS } from '../../../domain/heat-treatment/run-instructions';

/** It shows from before the soak starts and needs no tap, because hot steel cannot wait. */
export function QuenchCheckCard({ medium }: { medium: QuenchMedium }): ReactNode {
  return (
    <Card>
      <Row gap="sm">
        <Icon icon={ShieldCheck} color="warning" />
        <Text role="heading" variant="section" color="warning">
          Before you quench
        </Text>
      </Row>
      <Column gap="sm">
        {QUENCH_SAFETY_CHECKS[medium].map((check) => (
          <Row key={check} gap="sm" align="flex-start">
            <Text aria-hidden color="warning">
              •
            </Text>
            <Text isFlexible>{check}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
