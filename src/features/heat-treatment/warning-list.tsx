import type { ReactNode } from 'react';
import { Notice } from '../../components/banner';
import type { HeatTreatmentWarning } from '../../domain/heat-treatment/warnings';

export function WarningList({ warnings }: { warnings: HeatTreatmentWarning[] }): ReactNode {
  return warnings.map(({ code, message }) => (
    <Notice key={code} tone="warning" message={message} />
  ));
}
