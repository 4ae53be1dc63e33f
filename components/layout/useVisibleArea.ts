/** On a phone, `AboveKeyboard` does this job. */
export function useVisibleArea(): void {}
