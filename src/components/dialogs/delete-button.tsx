import type { ReactNode } from 'react';
import { IconButton } from '../icon-button';
import { type DeleteOptions, useDeleteAction } from './use-delete-action';

export function DeleteButton(options: DeleteOptions): ReactNode {
  const { icon, label, onSelect } = useDeleteAction(options);
  return <IconButton icon={icon} label={label} onPress={onSelect} />;
}
