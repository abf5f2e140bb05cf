import { create } from 'zustand';
import { errorText } from '@/lib/errors';

export interface Notice {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** "Go back" unless given. */
  cancelLabel?: string;
  danger?: boolean;
}

export interface AskedQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

interface Feedback {
  notice: Notice | null;
  question: AskedQuestion | null;
  /** The open overlays, numbered as they opened. Feedback is drawn in the top one, or it would be covered. */
  layers: number[];
  /** Of the screen in front. A notice stays above it, since it holds the main button and such figures as the change. */
  footerHeight: number;
}

export const useFeedback = create<Feedback>(() => ({
  notice: null,
  question: null,
  layers: [],
  footerHeight: 0,
}));

/** A snackbar, for when nothing needs deciding. */
export const notify = (text: string, action?: Notice['action']) =>
  useFeedback.setState({ notice: { text, action } });

export const notifyError = (error: unknown) => notify(errorText(error));

export const confirm = (question: Question) =>
  new Promise<boolean>((resolve) => {
    useFeedback.getState().question?.answer(false);
    function answer(confirmed: boolean) {
      useFeedback.setState({ question: null });
      resolve(confirmed);
    }
    useFeedback.setState({ question: { ...question, answer } });
  });

/** What was meant for one person must not stay on the lock screen for the next. */
export function dismissFeedback(): void {
  useFeedback.getState().question?.answer(false);
  useFeedback.setState({ notice: null });
}
