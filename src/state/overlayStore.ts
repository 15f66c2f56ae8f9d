import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SnackbarContent {
  /** The name of the spare that `message` refers to. */
  subject?: string;
  message: string;
  onUndo?: () => void;
}

interface DialogText {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface ConfirmRequest extends DialogText {
  kind: 'confirm';
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export interface CountRequest extends DialogText {
  kind: 'count';
  fieldLabel: string;
  initialText: string;
  maximum: number;
  /** The dialog stays open, with its text, if this rejects. */
  saveCount: (count: number) => Promise<void>;
}

export interface OverlayState {
  snackbar: SnackbarContent | null;
  dialog: ConfirmRequest | CountRequest | null;
  showSnackbar(snackbar: SnackbarContent): void;
  hideSnackbar(): void;
  openDialog(dialog: ConfirmRequest | CountRequest): void;
  closeDialog(): void;
}
export type OverlayStore = StoreApi<OverlayState>;

/** Held outside the screens, so an overlay outlives the route or list row that opened it. */
export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>((set) => ({
    snackbar: null,
    dialog: null,
    showSnackbar: (snackbar) => set({ snackbar }),
    hideSnackbar: () => set({ snackbar: null }),
    openDialog: (dialog) => set({ dialog }),
    closeDialog: () => set({ dialog: null }),
  }));
}
