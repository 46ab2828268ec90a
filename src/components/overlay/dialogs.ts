import { create } from 'zustand';

import { onSessionEnd } from '@/auth/session';

import type { IconName } from '../Icon';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface Menu<Value = unknown> {
  title: string;
  options: readonly { value: Value; label: string; icon?: IconName; danger?: boolean }[];
}

type Dialog = ({ question: Question } | { menu: Menu }) & { answer: (value?: unknown) => void };

export const useOpenDialog = create<{ dialog?: Dialog }>(() => ({}));

const dismiss = (): void => useOpenDialog.getState().dialog?.answer();
onSessionEnd(dismiss);

function show(content: { question: Question } | { menu: Menu }): Promise<unknown> {
  dismiss();
  return new Promise((resolve) => {
    const answer = (value?: unknown): void => {
      useOpenDialog.setState({ dialog: undefined });
      resolve(value);
    };
    useOpenDialog.setState({ dialog: { ...content, answer } });
  });
}

export async function askToConfirm(question: Question): Promise<boolean> {
  return (await show({ question })) === true;
}

/** Gives the chosen option's value, or undefined when the menu is closed. */
export function askToChoose<const Value>(menu: Menu<Value>): Promise<Value | undefined> {
  return show({ menu }) as Promise<Value | undefined>;
}
