import { useEffect, useState } from 'react';
import type { Family } from '../../model/family';
import { api, SHOWS_OWN_ERROR } from '../api/client';

/** Asks the purchase server when the sheet opens and after each change, never in the background. */
export function useFamily() {
  const [family, setFamily] = useState<Family | null>();
  const load = api.billing.family.useMutation({
    ...SHOWS_OWN_ERROR,
    onSuccess: (loaded) => setFamily(loaded),
  });
  const invite = api.billing.invite.useMutation(SHOWS_OWN_ERROR);
  const remove = api.billing.removeSeat.useMutation({ ...SHOWS_OWN_ERROR, onSuccess: () => load.mutate() });
  const { mutate: loadNow } = load;
  useEffect(() => loadNow(), [loadNow]);
  return { family, load, invite, remove };
}
