import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { IconButton } from '../icon-button';
import type { MenuAction } from './dialog-content';
import { useDialogs } from './dialog-context';

type MenuButtonProps = {
  title: string;
  actions: MenuAction[];
  label?: string;
  variant?: 'filled' | 'plain';
};

export function MenuButton({
  title,
  actions,
  label = 'More actions',
  variant,
}: MenuButtonProps): ReactNode {
  const { showMenu } = useDialogs();
  return (
    <IconButton
      icon={Ellipsis}
      label={label}
      variant={variant}
      onPress={() => showMenu(title, actions)}
    />
  );
}
