import { create } from "zustand";

export interface DialogAction {
  label: string;
  tone?: "primary" | "danger";
  onPress: () => void;
}

interface Dialog {
  title: string;
  message?: string;
  actions: DialogAction[];
  dismissLabel?: string;
}

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

/**
 * Shows a menu or a confirmation in the app's one dialog sheet. An action may show another.
 * Do not call it from inside a Sheet: iOS presents one modal at a time.
 */
export function showDialog(dialog: Dialog): void {
  useDialogStore.setState({ dialog });
}

export function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}
