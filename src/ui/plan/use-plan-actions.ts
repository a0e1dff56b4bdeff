import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api, problemOf } from '../api/client';
import { neededTier, usePaywall } from '../billing/use-paywall';
import { notify, useOpenSheet } from '../design';
import { PreflightSheet } from './preflight-sheet';
import { type Plan, useScanConfirmation } from './use-plan';

export type PlanActions = ReturnType<typeof usePlanActions>;

/** The sheet's four actions. The engine decides what Run still needs, and each refusal opens the way to it. */
export function usePlanActions(plan: Plan | undefined, onStarted: () => void) {
  const { t } = useLingui();
  const openSheet = useOpenSheet();
  const openPaywall = usePaywall();
  const askOrTell = useScanConfirmation();
  const [previewedVersion, setPreviewedVersion] = useState<string>();

  const dryRun = api.plan.dryRun.useMutation();
  const preview = api.plan.preview.useMutation({ onSuccess: () => setPreviewedVersion(plan?.version) });
  const preflight = api.plan.startPreflight.useMutation({ onSuccess: () => openSheet(PreflightSheet, {}) });
  const run = api.plan.run.useMutation({
    onSuccess: onStarted,
    onError: (error, seen): void => {
      const tier = neededTier(error);
      if (tier) openPaywall({ tier, locked: 'plan' });
      else if (problemOf(error)?.code === 'preflight_required') preflight.mutate();
      else askOrTell(error, () => run.mutate(seen));
    },
  });

  return {
    isPreview: plan?.check !== undefined && plan.version === previewedVersion,
    leavePreview: () => setPreviewedVersion(undefined),
    dryRun: { busy: dryRun.isPending, onPress: () => dryRun.mutate() },
    preview: { busy: preview.isPending, onPress: () => preview.mutate() },
    preflight: {
      busy: preflight.isPending,
      onPress: () =>
        plan?.needsReview
          ? preflight.mutate()
          : notify(t`Nothing to review: every item is low risk or confirmed.`),
    },
    // The version is the one on screen, so a change from another window can never be run unseen.
    run: { busy: run.isPending, onPress: () => plan && run.mutate({ version: plan.version }) },
  };
}
