import { createContext, type ReactNode, use, useMemo, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Sheet } from '../sheet';
import {
  type Confirmation,
  ConfirmationContent,
  type MenuAction,
  MenuContent,
} from './dialog-content';

/**
 * Each dialog reports only after its sheet has closed, because iOS cannot present a sheet, a
 * picker or a modal screen while another one is still closing.
 */
export type Dialogs = {
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  showMessage: (title: string, message: string) => Promise<void>;
  showMenu: (title: string, actions: MenuAction[]) => void;
};

type Dialog = {
  title: string;
  renderContent: (close: (onClosed: () => void) => void) => ReactNode;
  onCancel?: () => void;
};

const DialogContext = createContext<Dialogs | null>(null);

/** Wraps each screen: iOS presents a sheet only from the screen that is in front. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const onClosedRef = useRef<(() => void) | undefined>(undefined);
  const dialogs = useMemo(
    () =>
      createDialogs((nextDialog) => {
        Keyboard.dismiss();
        setDialog(nextDialog);
        setIsOpen(true);
      }),
    [],
  );

  function startClosing(onClosed?: () => void): void {
    if (!isOpen) return;
    onClosedRef.current = onClosed;
    setIsOpen(false);
    if (Platform.OS === 'android') finishClosing();
  }

  function finishClosing(): void {
    const onClosed = onClosedRef.current;
    onClosedRef.current = undefined;
    onClosed?.();
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {dialog && (
        <Sheet
          title={dialog.title}
          isOpen={isOpen}
          onClose={() => startClosing(dialog.onCancel)}
          onDismiss={finishClosing}
        >
          <DialogBody dialog={dialog} onClose={startClosing} />
        </Sheet>
      )}
    </DialogContext>
  );
}

function DialogBody({
  dialog,
  onClose,
}: {
  dialog: Dialog;
  onClose: (onClosed: () => void) => void;
}): ReactNode {
  return dialog.renderContent(onClose);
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
