import { useState } from 'react';

export type SearchText = ReturnType<typeof useSearchText>;

/** The state of a food search box. Typing again withdraws the submit. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  return {
    text,
    setText,
    isBlank: text.trim() === '',
    isSubmitted: submittedText === text,
    submitText: () => setSubmittedText(text),
  };
}
