import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Card, ListCard } from '../../../components/card';
import { DateField } from '../../../components/form/date-field';
import { NumberField } from '../../../components/form/number-field';
import { SteelField } from '../../../components/form/steel-field';
import { TextField } from '../../../components/form/text-field';
import { LENGTH_RULE } from '../../../domain/dimensions';
import type { HeatTreatmentDraft } from '../../../domain/heat-treatment/heat-treatment';
import { ProjectField } from './project-field';
import { ReadingsEditor } from './readings-editor';
import { StepsEditor } from './steps-editor';

export function HeatTreatmentFields({ isNew }: { isNew: boolean }): ReactNode {
  const { control } = useFormContext<HeatTreatmentDraft>();
  return (
    <>
      <ListCard>
        <ProjectField shouldApplyDefaults={isNew} />
        <SteelField control={control} name="steel" />
        <DateField control={control} name="date" label="Date" />
      </ListCard>
      <Card>
        <NumberField
          control={control}
          name="thicknessMm"
          label="Thickness at the quench"
          rule={LENGTH_RULE}
        />
      </Card>
      <StepsEditor />
      <ReadingsEditor />
      <Card>
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Warp, oil temperature, anything to remember"
          multiline
        />
      </Card>
    </>
  );
}
