import type { Unsubscribe } from '../Platform';

export function createUnsubscribe(subscription: { remove: () => void }): Unsubscribe {
  return () => subscription.remove();
}
