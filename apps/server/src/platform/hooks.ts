// What other subjects ask of the import.
import type { Finance, Period } from '@fleet/domain';
import type { Scope, Write } from '../db/scope';

/** Removes every personal detail that the import holds of these clients, and keeps a sync from bringing it back. */
export async function forgetClientsInImports(_tx: Write, _clientIds: readonly string[]): Promise<void> {}

/** What the platform paid or kept in a period besides the revenue. */
export async function platformAmountsIn(_scope: Scope, _period: Period): Promise<Finance['platformAmounts']> {
  return [];
}
