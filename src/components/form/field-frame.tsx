import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../layout';
import { Text } from '../text';

type FieldFrameProps = {
  label?: string;
  error?: string | null;
  hint?: string | null;
  children: ReactNode;
};

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps): ReactNode {
  return (
    <Column gap="xs">
      {label ? (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Lays fields side by side in equal widths, and wraps them on a narrow phone. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" align="flex-start" shouldWrap>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <Column key={field.key} style={styles.cell}>
            {field}
          </Column>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: 92 } });
