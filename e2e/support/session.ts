import type { Account, Business } from '@fleet/domain';
import type { Caller } from '@fleet/stand-ins/api';
import type { Page } from '@playwright/test';

/** Leaves in the browser's storage what signing in would, without the time that it takes. */
export async function storeSession(page: Page, caller: Caller): Promise<void> {
  const account = await caller.get<Account>('/auth/me');
  const business = account.businessId && (await caller.get<Business>(`/businesses/${account.businessId}`));
  const stored = {
    'fleet.token': caller.token,
    'fleet.session': JSON.stringify({ server: caller.url, account, business }),
  };
  await page.goto(`${caller.url}/health`);
  await page.evaluate(`void Object.assign(localStorage, ${JSON.stringify(stored)})`);
}
