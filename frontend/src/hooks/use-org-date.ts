import { dateInZone, MINUTE_MS } from '@road-inspect/domain';
import { useNow } from './use-now';
import { useAccount } from './use-session';

/** Today's date by the server's clock and the organization's time zone, whatever the phone's say. */
export function useOrgDate(): string {
  return dateInZone(useNow(MINUTE_MS), useAccount().organization.timeZone);
}
