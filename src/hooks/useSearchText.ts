import { useState } from 'react';

/** With online results requested, only this many local ones stay, so that both are in view. */
const SUBMITTED_LOCAL_RESULT_COUNT = 4;
const TYPING_LOCAL_RESULT_COUNT = 25;

export type SearchText = ReturnType<typeof useSearchText>;

/** The state of a food search box. Typing again withdraws the submit. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const isSubmitted = submittedText === text;
  return {
    text,
    setText,
    isBlank: text.trim() === '',
    isSubmitted,
    submitText: () => setSubmittedText(text),
    localResultLimit: isSubmitted ? SUBMITTED_LOCAL_RESULT_COUNT : TYPING_LOCAL_RESULT_COUNT,
  };
}
