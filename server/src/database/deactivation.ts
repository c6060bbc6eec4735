/** A record's `deactivatedAt` once `active` is applied. Deactivating twice keeps the first time, which queued events are judged by. */
export function deactivationTime(
  active: boolean | undefined,
  now: Date,
  current: Date | null = null,
): Date | null {
  if (active === undefined) {
    return current;
  }
  return active ? null : current ?? now;
}
