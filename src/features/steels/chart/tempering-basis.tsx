import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { useFormatter } from '../../../context/use-formatter';
import type { Steel } from '../../../domain/steels/steel';
import { describeTemperingBasis } from '../../../domain/steels/tempering-text';

type TemperingBasisProps = { steel: Steel; shouldNameGrade?: boolean };

/** States the conditions and caveats of a steel's tempering figures, where it has any. */
export function TemperingBasis({ steel, shouldNameGrade }: TemperingBasisProps): ReactNode {
  const basis = describeTemperingBasis(steel, useFormatter().options);
  if (basis === '') return null;
  return (
    <Notice
      tone={steel.estimatedFigures.includes('temperingCurve') ? 'warning' : 'textSecondary'}
      message={shouldNameGrade ? `${steel.grade}. ${basis}` : basis}
    />
  );
}
