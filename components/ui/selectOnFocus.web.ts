import type { TextInputProps } from 'react-native';

/**
 * Safari keeps only a selection made after the tap, hence the timer. On a busy page a key can come
 * before it, and `selectTextOnFocus` would then select that key's digit for the next to replace.
 */
function selectBeforeTyping(field: HTMLInputElement): void {
  const select = (): void => {
    clearTimeout(timer);
    field.removeEventListener('beforeinput', select);
    if (document.activeElement === field) field.select();
  };
  const timer = setTimeout(select);
  field.addEventListener('beforeinput', select);
}

export const SELECT_ON_FOCUS: TextInputProps = {
  onFocus: ({ target }) => selectBeforeTyping(target as unknown as HTMLInputElement),
};
