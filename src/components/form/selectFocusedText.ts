import { Platform, TextInput } from 'react-native';

/**
 * Call it from `onFocus` of an input with `selectTextOnFocus`. iOS applies that prop only in the
 * `focus()` command, so after `autoFocus` the typed digits would be appended to `text`.
 */
export function selectFocusedText(text: string): void {
  if (Platform.OS !== 'ios') return;
  const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
  input?.setSelection(0, text.length);
}
