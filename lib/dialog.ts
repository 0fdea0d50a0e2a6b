import { create } from "zustand";

export interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

export const useDialog = create<{ open?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

/** Asks before something that cannot be undone. */
export function ask(question: Question): Promise<boolean> {
  useDialog.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useDialog.setState({ open: undefined });
      resolve(yes);
    }
    useDialog.setState({ open: { ...question, answer } });
  });
}
