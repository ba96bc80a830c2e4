import Percent from 'lucide-react-native/icons/percent';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card, ListCard } from '../../../components/card';
import { usePricedLines } from '../../../components/form/estimate-lines-field';
import { FieldRow } from '../../../components/form/field-frame';
import { NumberField } from '../../../components/form/number-field';
import { TextField } from '../../../components/form/text-field';
import { IconButton } from '../../../components/icon-button';
import { Column, Row } from '../../../components/layout';
import { ActionRow, ValueRow } from '../../../components/list-row';
import { useFormatter } from '../../../context/use-formatter';
import type { ClientDraft } from '../../../domain/commissions/commission';
import {
  DEFAULT_TAX_NAME,
  type Tax,
  TAX_RATE_RULE,
  type TaxDraft,
} from '../../../domain/commissions/tax';
import { calculateBalance } from '../../../domain/commissions/totals';
import { isValidNumber } from '../../../domain/units/number-rule';

const EMPTY_TAX: TaxDraft = { name: DEFAULT_TAX_NAME, ratePercent: null };

/** Edits the optional `tax` of the enclosing `FormScreen`. */
export function TaxFields({ workshopTax }: { workshopTax: Tax | null }): ReactNode {
  const { control, setValue, clearErrors } = useFormContext<ClientDraft>();
  const tax = useWatch({ control, name: 'tax' });

  function setTax(nextTax: TaxDraft | null): void {
    setValue('tax', nextTax, { shouldDirty: true });
    clearErrors('tax');
  }

  if (tax === null) {
    return (
      <ListCard>
        <ActionRow
          icon={Percent}
          label="Add tax"
          onPress={() => setTax(workshopTax ?? EMPTY_TAX)}
        />
      </ListCard>
    );
  }
  return (
    <>
      <Card>
        <Row gap="sm" align="flex-end">
          <Column isFlexible>
            <FieldRow>
              <TextField control={control} name="tax.name" label="Tax name" />
              <NumberField
                control={control}
                name="tax.ratePercent"
                label="Tax rate"
                rule={TAX_RATE_RULE}
              />
            </FieldRow>
          </Column>
          <IconButton
            icon={Trash}
            label="Remove tax"
            variant="plain"
            onPress={() => setTax(null)}
          />
        </Row>
      </Card>
      {isValidNumber(tax.ratePercent, TAX_RATE_RULE) && (
        <RunningTotal tax={{ name: tax.name, ratePercent: tax.ratePercent }} />
      )}
    </>
  );
}

function RunningTotal({ tax }: { tax: Tax }): ReactNode {
  const { formatMoney } = useFormatter();
  const lines = usePricedLines();
  if (lines.length === 0) return null;
  const { totalCents } = calculateBalance(lines, tax, []);
  return (
    <ListCard>
      <ValueRow label="Total with tax" value={formatMoney(totalCents)} />
    </ListCard>
  );
}
