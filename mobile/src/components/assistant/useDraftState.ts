import { MINUTE_MS, type DraftItem } from '@aljihu/contracts';
import { useEffect, useState } from 'react';
import { useAssistantItems } from '../../queries/assistantItems';
import { useIsAppActive } from '../../store/deviceStatusStore';

export type DraftStatus = 'open' | 'pending' | 'done' | 'expired' | 'discarded';

interface DraftState {
  status: DraftStatus;
  remainingMinuteCount: number;
  transactionId: string | null;
}

function getDraftStatus(draft: DraftItem | undefined, isExpired: boolean): DraftStatus {
  if (draft?.kind === 'action_done') {
    return 'done';
  }
  if (draft?.transactionId) {
    return 'pending';
  }
  if (isExpired) {
    return 'expired';
  }
  return draft ? 'open' : 'discarded';
}

/** Follows a draft in the item list, and renders again as each minute of its lifetime ends. */
export function useDraftState(createdDraft: DraftItem): DraftState {
  const { items = [createdDraft], clockOffsetMs = 0 } = useAssistantItems().data ?? {};
  const isAppActive = useIsAppActive();
  const [phoneTime, setPhoneTime] = useState(Date.now);

  const listedDraft = items.find((item): item is DraftItem => item.id === createdDraft.id);
  const [lastListedDraft, setLastListedDraft] = useState(createdDraft);
  if (listedDraft && listedDraft !== lastListedDraft) {
    setLastListedDraft(listedDraft);
  }
  // A confirmed draft that is forgotten afterwards must not appear as discarded.
  const isConfirmed =
    lastListedDraft.kind === 'action_done' || lastListedDraft.transactionId !== null;
  const draft = listedDraft ?? (isConfirmed ? lastListedDraft : undefined);

  const phoneExpiresAt = createdDraft.expiresAt - clockOffsetMs;
  const remainingMs = Math.min(
    phoneExpiresAt - phoneTime,
    createdDraft.expiresAt - createdDraft.createdAt,
  );
  const remainingMinuteCount = Math.ceil(remainingMs / MINUTE_MS);

  // Timers stop in the background, so the delay is computed again when the app returns.
  useEffect(() => {
    if (!isAppActive || remainingMinuteCount <= 0) {
      return undefined;
    }
    const nextChangeAt = phoneExpiresAt - (remainingMinuteCount - 1) * MINUTE_MS;
    const timer = setTimeout(
      () => setPhoneTime(Math.max(Date.now(), nextChangeAt)),
      nextChangeAt - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [isAppActive, phoneExpiresAt, remainingMinuteCount]);

  return {
    status: getDraftStatus(draft, remainingMs <= 0),
    remainingMinuteCount,
    transactionId: draft?.transactionId ?? null,
  };
}
