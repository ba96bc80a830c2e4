import { Platform } from 'react-native';
import { createDialogStore } from '../../src/components/dialogs/dialog-store';

let store;
let firstDialog;
const secondDialog = { title: 'Second', renderContent: () => null };

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  store = createDialogStore();
  firstDialog = { title: 'First', renderContent: () => null, onCancel: jest.fn() };
  store.getState().openDialog(firstDialog);
});

test('cancels an open dialog that another replaces', () => {
  store.getState().openDialog(secondDialog);
  expect(firstDialog.onCancel).toHaveBeenCalledTimes(1);
});

describe('a dialog requested while another is closing', () => {
  beforeEach(() => {
    store.getState().startClosing();
    store.getState().openDialog(secondDialog);
  });

  test('does not interrupt the closing', () => {
    expect(store.getState()).toMatchObject({ dialog: firstDialog, phase: 'closing' });
  });

  test('opens once the other has closed', () => {
    store.getState().finishClosing();
    expect(store.getState()).toMatchObject({ dialog: secondDialog, phase: 'open' });
  });
});
