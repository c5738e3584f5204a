import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** The button that says yes, named for what it does. */
  action: string;
  isDestructive?: boolean;
}

interface Confirmation {
  question?: Question;
  /** Present while the question is open. */
  settle?: (agreed: boolean) => void;
}

export const useConfirmation = create<Confirmation>(() => ({}));

export function answerQuestion(agreed: boolean): void {
  const { settle } = useConfirmation.getState();
  useConfirmation.setState({ settle: undefined });
  settle?.(agreed);
}

/** Asks in a sheet. Dismissing it counts as no. */
export function askToConfirm(question: Question): Promise<boolean> {
  answerQuestion(false);
  return new Promise((settle) =>
    useConfirmation.setState({ question, settle }),
  );
}
