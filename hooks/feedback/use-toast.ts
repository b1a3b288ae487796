import { createContext, useContext } from "react";

export interface ToastOptions {
  tone?: "success" | "error" | "info";
  /** Adds an Undo button. */
  onUndo?: () => void;
}

export type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}
