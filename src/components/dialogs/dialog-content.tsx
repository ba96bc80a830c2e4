import type { ReactNode } from 'react';
import { Button } from '../button';
import type { IconComponent } from '../icon';
import { Column } from '../layout';
import { ActionRow } from '../list-row';
import { Text } from '../text';

export type MenuAction = {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onSelect: () => void;
};

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
};

export function MenuContent({
  actions,
  onChoose,
}: {
  actions: MenuAction[];
  onChoose: (action: MenuAction) => void;
}): ReactNode {
  return (
    <Column gap="none">
      {actions.map((action) => (
        <ActionRow
          key={action.label}
          label={action.label}
          icon={action.icon}
          color={action.isDestructive ? 'danger' : 'text'}
          onPress={() => onChoose(action)}
        />
      ))}
    </Column>
  );
}

export function ConfirmationContent({
  confirmation,
  onAnswer,
}: {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}): ReactNode {
  const { message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return (
    <Column gap="xl">
      <Text color="textSecondary">{message}</Text>
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        {cancelLabel !== null && (
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        )}
      </Column>
    </Column>
  );
}
