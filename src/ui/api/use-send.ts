import { notify } from '../design';
import { useProblemText } from '../words/use-problem-text';
import { api } from './client';

/** For calls whose progress nothing shows. `useMutation` would render its caller again at each of their steps. */
export function useSend() {
  const { client } = api.useUtils();
  const problemText = useProblemText();
  return (
    call: (engine: typeof client) => Promise<unknown>,
    onError = (error: unknown) => notify(problemText(error)),
  ) => void call(client).catch(onError);
}
