import i18next from 'i18next';
import { createStore } from 'zustand/vanilla';
import { logError } from '@/src/application/log';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Toast {
  message: string;
  tone?: 'live' | 'warning' | 'danger' | 'info';
  action?: { label: string; onPress: () => void };
}

interface Overlays {
  question: (Question & { answer: (isConfirmed: boolean) => void }) | null;
  toast: Toast | null;
}

export const overlays = createStore<Overlays>(() => ({ question: null, toast: null }));

/** Our own confirm sheet, since `Alert` does nothing in a browser. Close any other sheet first: iOS shows one at a time. */
export function askToConfirm(question: Question): Promise<boolean> {
  overlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      overlays.setState({ question: null });
      resolve(isConfirmed);
    };
    overlays.setState({ question: { ...question, answer } });
  });
}

export function showToast(toast: Toast): void {
  overlays.setState({ toast });
}

export function showUnexpectedError(error: unknown): void {
  logError('action', error);
  showToast({ tone: 'danger', message: i18next.t('errors.unexpected') });
}
