import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Card, ListCard } from '../../../components/card';
import { ChoiceField } from '../../../components/form/choice-field';
import { NumberField } from '../../../components/form/number-field';
import { IconButton } from '../../../components/icon-button';
import { Column, Row } from '../../../components/layout';
import { ActionRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { useFormatter } from '../../../context/use-formatter';
import {
  FILE_RESULT_LABELS,
  HARDNESS_RULE,
  READING_CONDITION_LABELS,
} from '../../../domain/heat-treatment/hardness-reading';
import type { HeatTreatmentDraft } from '../../../domain/heat-treatment/heat-treatment';
import { isPerformed } from '../../../domain/heat-treatment/step-drafts';
import { listWarnings } from '../../../domain/heat-treatment/warnings';
import { findSteel } from '../../../domain/steels/steel-library';
import { WarningList } from '../warning-list';

export function ReadingsEditor(): ReactNode {
  const { options } = useFormatter();
  const { control, getValues } = useFormContext<HeatTreatmentDraft>();
  const { fields, append, remove } = useFieldArray({ control, name: 'readings' });
  const [steel, readings] = useWatch({ control, name: ['steel', 'readings'] });
  const warnings = listWarnings({ steel: findSteel(steel.id), steps: [], readings }, options);

  function addRockwellReading(): void {
    const isTempered = getValues('steps').some(
      (step) => step.type === 'temper' && isPerformed(step),
    );
    append({
      method: 'rockwell',
      condition: isTempered ? 'tempered' : 'as_quenched',
      hardnessHrc: null,
    });
  }

  return (
    <Section title="Hardness">
      {fields.map(({ id, method }, index) => {
        const title = `Reading ${index + 1}`;
        const readingWarnings = warnings.filter(({ readingIndex }) => readingIndex === index);
        return (
          <Card key={id}>
            <Row gap="sm">
              <Column isFlexible>
                <ChoiceField
                  control={control}
                  name={`readings.${index}.condition`}
                  label={`${title} taken`}
                  isLabelHidden
                  options={READING_CONDITION_LABELS}
                />
              </Column>
              <IconButton
                icon={Trash}
                label={`Remove ${title.toLowerCase()}`}
                variant="plain"
                onPress={() => remove(index)}
              />
            </Row>
            {method === 'rockwell' ? (
              <NumberField
                control={control}
                name={`readings.${index}.hardnessHrc`}
                label="Hardness"
                accessibleLabel={`${title} hardness`}
                rule={HARDNESS_RULE}
                hasWarning={readingWarnings.length > 0}
              />
            ) : (
              <ChoiceField
                control={control}
                name={`readings.${index}.result`}
                label="File test"
                options={FILE_RESULT_LABELS}
              />
            )}
            <WarningList warnings={readingWarnings} />
          </Card>
        );
      })}
      <ListCard>
        <ActionRow icon={Plus} label="Add HRC reading" onPress={addRockwellReading} />
        <ActionRow
          icon={Plus}
          label="Add file test"
          onPress={() => append({ method: 'file', condition: 'as_quenched', result: null })}
        />
      </ListCard>
    </Section>
  );
}
