import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Notice } from '../../components/banner';
import { Card, ListCard } from '../../components/card';
import { ChoiceField, MultipleChoiceField } from '../../components/form/choice-field';
import { DateField } from '../../components/form/date-field';
import { DimensionFields } from '../../components/form/dimension-fields';
import { FieldRow } from '../../components/form/field-frame';
import { FormScreen } from '../../components/form/form-screen';
import { NumberField } from '../../components/form/number-field';
import { TextField } from '../../components/form/text-field';
import { Section } from '../../components/section';
import type { ServiceFunction } from '../../context/service-queries';
import { useFormatter } from '../../context/use-formatter';
import {
  type ForgingSessionInput,
  forgingSessionInputSchema,
  HEAT_COUNT_RULE,
  SESSION_DIMENSION_RULE,
  SESSION_DURATION_RULE,
  SESSION_KIND_LABELS,
  STEEL_BEHAVIOUR_LABELS,
} from '../../domain/projects/forging-session';

type SessionFormProps = {
  title: string;
  initialValues: ForgingSessionInput;
  /** Time on the live clock that `initialValues` leaves out. */
  idleMinutes?: number;
  onSave: (input: ForgingSessionInput) => Promise<void>;
  deleteRecord?: ServiceFunction<[], void>;
};

export function SessionForm({
  title,
  initialValues,
  idleMinutes = 0,
  onSave,
  deleteRecord,
}: SessionFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(forgingSessionInputSchema),
    defaultValues: initialValues,
  });
  const { formatDuration } = useFormatter();
  const { control } = form;
  const isForge = useWatch({ control, name: 'kind' }) === 'forge';

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel="Save session"
      onSave={onSave}
      deletion={deleteRecord && { noun: 'session', deleteRecord }}
    >
      <Card>
        <ChoiceField
          control={control}
          name="kind"
          label="Kind of work"
          isLabelHidden
          options={SESSION_KIND_LABELS}
        />
        <FieldRow>
          {isForge && (
            <NumberField control={control} name="heatCount" label="Heats" rule={HEAT_COUNT_RULE} />
          )}
          <NumberField
            control={control}
            name="durationMinutes"
            label="Time"
            placeholder={isForge ? 'Optional' : 'Grinding, handle work…'}
            rule={SESSION_DURATION_RULE}
          />
        </FieldRow>
        {idleMinutes > 0 && (
          <Notice
            tone="textSecondary"
            message={`The clock also ran for ${formatDuration(idleMinutes)} with no heat. That is left out of the time.`}
          />
        )}
      </Card>
      <ListCard>
        <DateField control={control} name="date" label="Date" />
      </ListCard>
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
          {isForge && (
            <MultipleChoiceField
              control={control}
              name="behaviours"
              label="The steel"
              options={STEEL_BEHAVIOUR_LABELS}
            />
          )}
          <TextField
            control={control}
            name="note"
            label="Note"
            placeholder="What would you do differently?"
            multiline
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
