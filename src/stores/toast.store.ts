import { create } from "zustand";

interface Toast {
  message: string;
  tone: "neutral" | "error";
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast["tone"] = "neutral"): void {
  useToastStore.setState({ toast: { message, tone } });
}
