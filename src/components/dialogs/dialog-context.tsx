import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { Sheet } from '../sheet';
import {
  type Confirmation,
  ConfirmationContent,
  type MenuAction,
  MenuContent,
} from './dialog-content';
import { createDialogStore, type Dialog } from './dialog-store';

/**
 * Each dialog reports only after its sheet has closed, because iOS cannot present a sheet, a
 * picker or a modal screen while another one is still closing.
 */
export type Dialogs = {
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  showMessage: (title: string, message: string) => Promise<void>;
  showMenu: (title: string, actions: MenuAction[]) => void;
};

const DialogContext = createContext<Dialogs | null>(null);

/** Wraps each screen: iOS presents a sheet only from the screen that is in front. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createDialogStore);
  const { dialog, phase, openDialog, startClosing, finishClosing } = useStore(store);
  const dialogs = useMemo(() => createDialogs(openDialog), [openDialog]);

  return (
    <DialogContext value={dialogs}>
      {children}
      {dialog && (
        <Sheet
          title={dialog.title}
          isOpen={phase === 'open'}
          onClose={() => startClosing(dialog.onCancel)}
          onDismiss={finishClosing}
        >
          {dialog.renderContent(startClosing)}
        </Sheet>
      )}
    </DialogContext>
  );
}

function createDialogs(openDialog: (dialog: Dialog) => void): Dialogs {
  const confirmAction: Dialogs['confirmAction'] = (confirmation) =>
    new Promise((resolve) => {
      openDialog({
        title: confirmation.title,
        onCancel: () => resolve(false),
        renderContent: (close) => (
          <ConfirmationContent
            confirmation={confirmation}
            onAnswer={(isConfirmed) => close(() => resolve(isConfirmed))}
          />
        ),
      });
    });

  return {
    confirmAction,
    async showMessage(title, message) {
      await confirmAction({ title, message, confirmLabel: 'OK', cancelLabel: null });
    },
    showMenu(title, actions) {
      openDialog({
        title,
        renderContent: (close) => (
          <MenuContent actions={actions} onChoose={(action) => close(action.onSelect)} />
        ),
      });
    },
  };
}

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (dialogs === null) throw new Error('useDialogs requires a DialogProvider ancestor');
  return dialogs;
}
