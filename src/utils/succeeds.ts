/** For work whose failure loses nothing, because it is repeated later or only saves time. */
export function succeeds(work: Promise<unknown>): Promise<boolean> {
  return work.then(
    () => true,
    () => false,
  );
}
