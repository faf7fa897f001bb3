import { tokensSchema } from '@sunberth/core/api/accounts';
import { z } from 'zod';
import type { Vault } from '../platform';
import { createTurns } from '../turns';

const signInSchema = tokensSchema.extend({
  /** Stays the same while the tokens rotate. */
  id: z.string(),
});
export type SignIn = z.infer<typeof signInSchema>;

const contentsSchema = z.object({
  version: z.literal(1),
  signIn: signInSchema.optional(),
  /** Refresh tokens of sign-outs that the server has not heard of yet. */
  toRevoke: z.array(z.string()),
});
type Contents = z.infer<typeof contentsSchema>;

const EMPTY: Contents = { version: 1, toRevoke: [] };

/**
 * The keychain's one value. Each step reads it afresh, since a background task can rotate the
 * tokens too. One that cannot be read is taken to hold what it last did.
 */
export function createTokenVault(vault: Vault) {
  const inTurn = createTurns();
  let lastKnown = EMPTY;

  const load = () =>
    vault
      .read()
      .then((text) => (lastKnown = text ? contentsSchema.parse(JSON.parse(text)) : EMPTY))
      .catch(() => lastKnown);

  async function apply(change: (contents: Contents) => Partial<Contents> | false) {
    const before = await load();
    const changes = change(before);
    if (!changes) return;
    const after = { ...before, ...changes };
    const empty = !after.signIn && after.toRevoke.length === 0;
    try {
      await (empty ? vault.clear() : vault.write(JSON.stringify(after)));
      lastKnown = after;
    } catch {
      // Failing to record a sign-out must not leave the tokens behind.
      if (after.signIn?.id !== before.signIn?.id) await vault.clear();
    }
  }

  return {
    read: () => inTurn(load),
    update: (change: Parameters<typeof apply>[0]) => inTurn(() => apply(change)).catch(() => {}),
  };
}
