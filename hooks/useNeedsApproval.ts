import { useMembership } from './useSession';

/** False while the approvals module is disabled: a hire, termination or offer then takes effect at once. */
export function useNeedsApproval(): boolean {
  return useMembership().modules.includes('approvals');
}
