/** The question that the app's one dialog is asking. React Native's Alert does nothing on the web. */
import { create } from 'zustand';

export interface Question {
  title: string;
  body?: string;
  confirm: string;
  /** Absent for a plain message. */
  cancel?: string;
  isDestructive?: boolean;
}

interface QuestionState {
  open: { question: Question; resolve: (isConfirmed: boolean) => void } | null;
}

export const useQuestionStore = create<QuestionState>(() => ({ open: null }));

export function answer(isConfirmed: boolean): void {
  const { open } = useQuestionStore.getState();
  useQuestionStore.setState({ open: null });
  open?.resolve(isConfirmed);
}

/** A new question cancels the one before, so a double tap cannot be confirmed twice. */
export function ask(question: Question): Promise<boolean> {
  useQuestionStore.getState().open?.resolve(false);
  return new Promise((resolve) => useQuestionStore.setState({ open: { question, resolve } }));
}
