import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Card, ListCard } from '../../../components/card';
import { DateField } from '../../../components/form/date-field';
import { SteelField } from '../../../components/form/steel-field';
import { Section } from '../../../components/section';
import type { BatchDraft } from '../../../domain/heat-treatment/batch';
import { BatchItemCard, NoteField, ThicknessField } from './batch-item-fields';
import { MixedSteelNotice } from './mixed-steel-notice';
import { ProjectsField } from './projects-field';
import { ReadingsEditor } from './readings-editor';
import { StepsEditor } from './steps-editor';

type HeatTreatmentFieldsProps = {
  /** A run has not happened yet, so it has no date and no readings. */
  purpose: 'new_record' | 'saved_record' | 'run';
};

export function HeatTreatmentFields({ purpose }: HeatTreatmentFieldsProps): ReactNode {
  const { control } = useFormContext<BatchDraft>();
  const { fields: items, replace } = useFieldArray({ control, name: 'items' });
  const soleItem = items.length === 1 ? items[0] : undefined;
  const isRecord = purpose !== 'run';
  return (
    <>
      <ListCard>
        <ProjectsField
          projectIds={items.map(({ projectId }) => projectId)}
          isSavedRecord={purpose === 'saved_record'}
          onChange={replace}
        />
        <SteelField control={control} name="steel" />
        {isRecord && <DateField control={control} name="date" label="Date" />}
      </ListCard>
      <MixedSteelNotice items={items} />
      {soleItem && (
        <Card>
          <ThicknessField key={soleItem.id} itemIndex={0} />
        </Card>
      )}
      <StepsEditor />
      {soleItem ? (
        <SoleItemResults key={soleItem.id} hasReadings={isRecord} />
      ) : (
        <Section title="Each piece">
          {items.map((item, itemIndex) => (
            <BatchItemCard key={item.id} item={item} itemIndex={itemIndex} hasReadings={isRecord} />
          ))}
        </Section>
      )}
    </>
  );
}

function SoleItemResults({ hasReadings }: { hasReadings: boolean }): ReactNode {
  return (
    <>
      {hasReadings && (
        <Section title="Hardness">
          <ListCard>
            <ReadingsEditor itemIndex={0} />
          </ListCard>
        </Section>
      )}
      <Card>
        <NoteField itemIndex={0} />
      </Card>
    </>
  );
}
