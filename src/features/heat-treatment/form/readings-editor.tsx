import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Divider } from '../../../components/card';
import { ChoiceField } from '../../../components/form/choice-field';
import { NumberField } from '../../../components/form/number-field';
import { IconButton } from '../../../components/icon-button';
import { Column, Row } from '../../../components/layout';
import { ActionRow } from '../../../components/list-row';
import { SPACING } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { type BatchDraft, getItemSteel } from '../../../domain/heat-treatment/batch';
import {
  FILE_RESULT_LABELS,
  HARDNESS_RULE,
  READING_CONDITION_LABELS,
} from '../../../domain/heat-treatment/hardness-reading';
import { isPerformed } from '../../../domain/heat-treatment/step-drafts';
import { type HeatTreatmentWarning, listWarnings } from '../../../domain/heat-treatment/warnings';
import { findSteel } from '../../../domain/steels/steel-library';
import { WarningList } from '../warning-list';

export type ItemFieldProps = {
  itemIndex: number;
  /** Tells a screen reader which project of a batch the field belongs to. */
  labelSuffix?: string;
};

export function ReadingsEditor({ itemIndex, labelSuffix = '' }: ItemFieldProps): ReactNode {
  const { control, getValues } = useFormContext<BatchDraft>();
  const name = `items.${itemIndex}.readings` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  const warnings = useReadingWarnings(itemIndex);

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
    <Column gap="none">
      {fields.map(({ id, method }, index) => {
        const title = `Reading ${index + 1}`;
        const readingWarnings = warnings.filter(({ readingIndex }) => readingIndex === index);
        return (
          <Column key={id} style={styles.reading}>
            <Row gap="sm">
              <Column isFlexible>
                <ChoiceField
                  control={control}
                  name={`${name}.${index}.condition`}
                  label={`${title} taken${labelSuffix}`}
                  isLabelHidden
                  options={READING_CONDITION_LABELS}
                />
              </Column>
              <IconButton
                icon={Trash}
                label={`Remove ${title.toLowerCase()}${labelSuffix}`}
                variant="plain"
                onPress={() => remove(index)}
              />
            </Row>
            {method === 'rockwell' ? (
              <NumberField
                control={control}
                name={`${name}.${index}.hardnessHrc`}
                label="Hardness"
                accessibleLabel={`${title} hardness${labelSuffix}`}
                rule={HARDNESS_RULE}
                hasWarning={readingWarnings.length > 0}
              />
            ) : (
              <ChoiceField
                control={control}
                name={`${name}.${index}.result`}
                label="File test"
                options={FILE_RESULT_LABELS}
              />
            )}
            <WarningList warnings={readingWarnings} />
            <Divider />
          </Column>
        );
      })}
      <Row gap="none" justify="space-between" shouldWrap>
        <ActionRow icon={Plus} label="Add HRC reading" onPress={addRockwellReading} />
        <ActionRow
          icon={Plus}
          label="Add file test"
          onPress={() => append({ method: 'file', condition: 'as_quenched', result: null })}
        />
      </Row>
    </Column>
  );
}

function useReadingWarnings(itemIndex: number): HeatTreatmentWarning[] {
  const { options } = useFormatter();
  const [batchSteel, items] = useWatch<BatchDraft, ['steel', 'items']>({
    name: ['steel', 'items'],
  });
  const item = items[itemIndex];
  if (!item) return [];
  const steel = findSteel(getItemSteel(item.steel, batchSteel).id);
  return listWarnings({ steel, steps: [], readings: item.readings }, options);
}

const styles = StyleSheet.create({ reading: { paddingTop: SPACING.md } });
