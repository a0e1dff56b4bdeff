import { useId } from 'react';

/**
 * A control's name hides the text inside it from screen readers. This has some of it read after the name:
 * spread `described` on the control, and give `id` to the text.
 */
export function useDescription(text: string | undefined) {
  const id = useId();
  return { id, described: text === undefined ? {} : { accessibilityHint: text, 'aria-describedby': id } };
}
