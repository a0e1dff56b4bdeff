import { useLingui } from '@lingui/react/macro';
import type { ProblemCode, ProblemDetails } from '../../model/problem';
import { problemOf } from '../api/client';
import { displayName } from './names';
import { PROBLEMS } from './problems';
import { useInlinePath } from './use-inline-path';

/** Gives the sentence for a problem's code. */
export function useProblemSentence() {
  const { t } = useLingui();
  return (code: ProblemCode, details: ProblemDetails = {}) => {
    const sentence = PROBLEMS[code];
    return t(typeof sentence === 'function' ? sentence(details) : sentence);
  };
}

/** Gives the words for a failed query or mutation. */
export function useProblemText() {
  const { t } = useLingui();
  const sentenceOf = useProblemSentence();
  const inlinePath = useInlinePath();
  return (error: unknown): string => {
    const problem = problemOf(error);
    if (!problem) {
      const cause = displayName(error instanceof Error ? error.message : String(error));
      return t`Something went wrong: ${cause}`;
    }
    const sentence = sentenceOf(problem.code, problem.details);
    if (!problem.details.path) return sentence;
    const path = inlinePath(String(problem.details.path));
    return t`${path}: ${sentence}`;
  };
}
