import { ACTIVITY_PAGE_SIZE } from '@aljihu/contracts';
import type { TestUser } from './access';
import { buyAirtime } from './payments';

/** Makes enough payments to move the user's earlier ones to Activity's second page. */
export async function fillActivityPage(user: TestUser): Promise<void> {
  for (let index = 0; index < ACTIVITY_PAGE_SIZE; index += 1) {
    await buyAirtime(user);
  }
}
