import { useState } from 'react';
import type { ShareOutcome } from '../../types/services';
import { useAppState } from './appState';

type Job = () => Promise<ShareOutcome>;

/** Runs a share, and says so if it cannot be done. Android refuses a second share sheet while one is `busy`. */
export function useShare(): { readonly busy: boolean; readonly share: (job: Job) => Promise<void> } {
  const { notices } = useAppState();
  const [busy, setBusy] = useState(false);

  async function share(job: Job): Promise<void> {
    setBusy(true);
    try {
      if ((await job()) === 'unavailable') notices.show('sharingUnavailable');
    } catch {
      notices.show('shareFailed');
    }
    setBusy(false);
  }

  return { busy, share };
}
