import type { ReactNode } from 'react';
import { create } from 'zustand';
import { errorText } from '@/lib/errors';
import { i18n } from '@/lib/i18n';

export const DOUBLE_TAP_TIME = 350;

export interface Notice {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Question {
  title: string;
  message: string;
  /** Under the message. It is drawn outside the screen that asks, so it can use none of the shop's hooks. */
  details?: ReactNode;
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
  /** Taps reach nothing, because a list has just moved under the finger. */
  shielded: boolean;
}

export const useFeedback = create<Feedback>(() => ({
  notice: null,
  question: null,
  layers: [],
  footerHeight: 0,
  shielded: false,
}));

/** A snackbar, for when nothing needs deciding. */
export const notify = (text: string, action?: Notice['action']) =>
  useFeedback.setState({ notice: { text, action } });

export const notifyError = (error: unknown) => notify(errorText(error));

export function shieldTaps(): void {
  useFeedback.setState({ shielded: true });
  setTimeout(() => useFeedback.setState({ shielded: false }), DOUBLE_TAP_TIME);
}

/** For every list's bin. The second half of a double tap does not reach the row that moves up, and Undo is offered. */
export function removeWithUndo(
  notice: string,
  { remove, undo }: { remove: () => void; undo: () => void },
): void {
  if (useFeedback.getState().shielded) return;
  remove();
  shieldTaps();
  notify(notice, { label: i18n.t('Undo'), onPress: undo });
}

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
