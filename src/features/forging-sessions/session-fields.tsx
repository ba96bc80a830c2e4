import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Card, ListCard } from '../../components/card';
import { MultipleChoiceField } from '../../components/form/choice-field';
import { DateField } from '../../components/form/date-field';
import { DimensionFields } from '../../components/form/dimension-fields';
import { NumberField } from '../../components/form/number-field';
import { TextField } from '../../components/form/text-field';
import { Section } from '../../components/section';
import {
  type ForgingSessionInput,
  HEAT_COUNT_RULE,
  SESSION_DIMENSION_RULE,
  STEEL_BEHAVIOUR_LABELS,
} from '../../domain/projects/forging-session';

export function SessionFields(): ReactNode {
  const { control } = useFormContext<ForgingSessionInput>();
  return (
    <>
      <ListCard>
        <DateField control={control} name="date" label="Date" />
      </ListCard>
      <Card>
        <NumberField
          control={control}
          name="heatCount"
          label="Heats"
          placeholder="Times in the fire"
          rule={HEAT_COUNT_RULE}
        />
      </Card>
      <Section title="Size afterwards">
        <Card>
          <DimensionFields
            name="dimensions"
            labelPrefix="Resulting"
            rule={SESSION_DIMENSION_RULE}
          />
        </Card>
      </Section>
      <Section title="How it went">
        <Card>
          <MultipleChoiceField
            control={control}
            name="behaviours"
            label="The steel"
            options={STEEL_BEHAVIOUR_LABELS}
          />
          <TextField
            control={control}
            name="note"
            label="Note"
            placeholder="What would you do differently?"
            multiline
          />
        </Card>
      </Section>
    </>
  );
}
