const QUIET_PERIOD_MS = 200;
const MAX_DELAY_MS = 2_000;

/**
 * Collects tags and passes them to `onRefetch` together, after a quiet period. The maximum delay keeps a
 * continuous series of events from postponing the refetch indefinitely.
 */
export function createRefetchScheduler(onRefetch) {
  const pendingTags = new Set();
  let quietTimer;
  let maxDelayTimer;

  function cancel() {
    clearTimeout(quietTimer);
    clearTimeout(maxDelayTimer);
    pendingTags.clear();
  }

  function flush() {
    const tags = [...pendingTags];
    cancel();
    onRefetch(tags);
  }

  function schedule(tags) {
    if (pendingTags.size === 0) maxDelayTimer = setTimeout(flush, MAX_DELAY_MS);
    tags.forEach((tag) => pendingTags.add(tag));
    clearTimeout(quietTimer);
    quietTimer = setTimeout(flush, QUIET_PERIOD_MS);
  }

  return { schedule, cancel };
}
