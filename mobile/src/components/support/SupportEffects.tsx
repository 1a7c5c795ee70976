import { useRefreshDisputesOnPush } from '../../queries/disputes';

export function SupportEffects(): null {
  useRefreshDisputesOnPush();
  return null;
}
