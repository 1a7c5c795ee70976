import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const TYPING_PAUSE_MS = 900;

/** Returns true once text is not empty and has stopped changing. A half-typed value is no error. */
export function useHasTypingPaused(text: string): boolean {
  return useDebouncedValue(text, TYPING_PAUSE_MS) === text && text !== '';
}
