import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../../components/banner';
import type { BatchDraft, BatchItemDraft } from '../../../domain/heat-treatment/batch';
import { hasSteel, isSameSteel } from '../../../domain/heat-treatment/steel-match';
import { getSteelName } from '../../../domain/steels/steel-choice';

export function MixedSteelNotice({ items }: { items: BatchItemDraft[] }): ReactNode {
  const batchSteel = useWatch<BatchDraft, 'steel'>({ name: 'steel' });
  const otherSteels = items
    .map(({ steel }) => steel)
    .filter((steel) => hasSteel(steel) && !isSameSteel(steel, batchSteel));
  if (otherSteels.length === 0) return null;
  const names = [...new Set(otherSteels.map(getSteelName))].join(', ');
  return (
    <Notice
      tone="warning"
      message={`This batch also has ${names}. Each record keeps its own steel, so check that the steps suit them all.`}
    />
  );
}
