import {atom} from 'jotai';

interface ToastMessage {
  tone: 'success' | 'danger';
  text: string;
}

/** The latest message, which `ToastHost` shows. */
export const toastAtom = atom<ToastMessage | null>(null);
