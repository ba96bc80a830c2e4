import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Card, ListCard } from '../../components/card';
import { ChoiceField } from '../../components/form/choice-field';
import { ClientFields } from '../../components/form/client-fields';
import { DateField } from '../../components/form/date-field';
import { DimensionFields } from '../../components/form/dimension-fields';
import { FoldedSection } from '../../components/form/folded-section';
import { SteelField } from '../../components/form/steel-field';
import { StockFields } from '../../components/form/stock-fields';
import { TextField } from '../../components/form/text-field';
import { Section } from '../../components/section';
import { hasAnyDimension, LENGTH_RULE } from '../../domain/dimensions';
import {
  hasClientDetails,
  PROJECT_TYPE_LABELS,
  type ProjectInput,
} from '../../domain/projects/project';

export function ProjectFields({ initialValues }: { initialValues: ProjectInput }): ReactNode {
  const { control } = useFormContext<ProjectInput>();
  return (
    <>
      <Card>
        <TextField control={control} name="name" label="Name" placeholder="What are you making?" />
        <ChoiceField control={control} name="type" label="Type" options={PROJECT_TYPE_LABELS} />
      </Card>
      <ListCard>
        <SteelField control={control} name="steel" />
        <DateField control={control} name="deadline" label="Deadline" isOptional />
      </ListCard>
      <Section title="Finished size">
        <Card>
          <DimensionFields name="target" labelPrefix="Target" rule={LENGTH_RULE} />
        </Card>
      </Section>
      <FoldedSection label="Starting stock" isInitiallyOpen={hasAnyDimension(initialValues.stock)}>
        <Section title="Starting stock">
          <Card>
            <StockFields />
          </Card>
        </Section>
      </FoldedSection>
      <FoldedSection
        label="Technique and notes"
        isInitiallyOpen={initialValues.technique !== '' || initialValues.notes !== ''}
      >
        <Section title="Technique and notes">
          <Card>
            <TextField
              control={control}
              name="technique"
              label="Technique"
              placeholder="Forged, stock removal, san mai…"
            />
            <TextField control={control} name="notes" label="Notes" multiline />
          </Card>
        </Section>
      </FoldedSection>
      <FoldedSection label="Client and estimate" isInitiallyOpen={hasClientDetails(initialValues)}>
        <ClientFields />
      </FoldedSection>
    </>
  );
}
