import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { ValueRow } from '../../../components/list-row';
import type { Fact } from '../../../domain/commissions/fact';

export function FactsCard({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <ListCard>
      {facts.map((fact, index) => (
        <ValueRow key={index} {...fact} />
      ))}
    </ListCard>
  );
}
