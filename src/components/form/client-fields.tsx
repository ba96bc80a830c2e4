import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { LineSuggestion } from '../../domain/commissions/line-suggestions';
import type { ProjectInput } from '../../domain/projects/project';
import { Card } from '../card';
import { Section } from '../section';
import { EstimateLinesField } from './estimate-lines-field';
import { TextField } from './text-field';

type ClientFieldsProps = { lineSuggestions?: LineSuggestion[] };

/** Edits the client and the estimate of the project in the enclosing `FormScreen`. */
export function ClientFields({ lineSuggestions = [] }: ClientFieldsProps): ReactNode {
  const { control } = useFormContext<ProjectInput>();
  return (
    <>
      <Section title="Client">
        <Card>
          <TextField
            control={control}
            name="clientName"
            label="Client name"
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="clientContact"
            label="Contact"
            placeholder="Phone, email or address"
            autoCapitalize="none"
            autoCorrect={false}
            multiline
          />
          <TextField
            control={control}
            name="clientBrief"
            label="Brief"
            placeholder="What did they ask for?"
            multiline
          />
        </Card>
      </Section>
      <Section title="Estimate">
        <EstimateLinesField suggestions={lineSuggestions} />
      </Section>
    </>
  );
}
