import { create } from 'zustand';

export interface Toast {
  text: string;
  tone: 'done' | 'error' | 'announcement';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, tone: Toast['tone'] = 'done'): void {
  useToastStore.setState({ toast: { text, tone } });
}

export function showFailure(text: string): void {
  showToast(text, 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
