import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props that tie a field component to one value of a form. */
export type FieldBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
