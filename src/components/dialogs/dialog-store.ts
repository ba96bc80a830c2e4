import type { ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

export type Dialog = {
  title: string;
  renderContent: (close: (onClosed: () => void) => void) => ReactNode;
  onCancel?: () => void;
};

type DialogState = {
  /** Stays set after closing, so that the sheet keeps its content while it fades. */
  dialog: Dialog | null;
  phase: 'open' | 'closing' | 'closed';
  /** Cancels and replaces an open dialog, and waits for one that is closing. */
  openDialog: (dialog: Dialog) => void;
  startClosing: (onClosed?: () => void) => void;
  finishClosing: () => void;
};

export function createDialogStore(): StoreApi<DialogState> {
  const closeCallbacks: (() => void)[] = [];

  return createStore((setState, getState) => ({
    dialog: null,
    phase: 'closed',
    openDialog(nextDialog) {
      const { dialog, phase, openDialog } = getState();
      if (phase === 'closing') {
        closeCallbacks.push(() => openDialog(nextDialog));
        return;
      }
      if (phase === 'open') dialog?.onCancel?.();
      Keyboard.dismiss();
      setState({ dialog: nextDialog, phase: 'open' });
    },
    startClosing(onClosed) {
      if (getState().phase !== 'open') return;
      if (onClosed) closeCallbacks.push(onClosed);
      setState({ phase: 'closing' });
      // Android does not report the end of the animation.
      if (Platform.OS === 'android') getState().finishClosing();
    },
    finishClosing() {
      if (getState().phase !== 'closing') return;
      setState({ phase: 'closed' });
      for (const runCallback of closeCallbacks.splice(0)) runCallback();
    },
  }));
}
