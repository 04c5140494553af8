import type { Contents } from '../copy/contents';
import type { Item } from './jobs';

/**
 * Whether a recording has to wait because the balance is spoken for. Credits
 * go to the oldest first, but one that is stuck gives up its place.
 */
export function lacksCredit(
  item: Item,
  all: readonly Item[],
  { profiles, debriefs }: Contents,
): boolean {
  const [profile] = profiles.values();
  const isUnpaid = ({ job }: Item) =>
    job.kind === 'analyse' && !debriefs.get(job.debriefId)?.creditCharged;
  const isAhead = (other: Item) =>
    other.phase === 'sending' ||
    (other.phase === 'due' && other.number < item.number);

  return (
    profile !== undefined &&
    item.phase !== 'sending' &&
    isUnpaid(item) &&
    all.filter(isUnpaid).filter(isAhead).length >= profile.credits
  );
}
