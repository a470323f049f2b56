import type { Values } from '@/models/values';
import type { UserName } from './plant';
import type { Exchange } from './server';

/** What one user has done with one entry, and so what they are owed. */
interface Account {
  user: UserName;
  entryId: string;
  /** Their last accepted Save, and any later one that the app died in. One must survive. */
  owed: string[] | null;
  /** The same for their last stored draft. */
  drafts: string[] | null;
  /** Every set of values that they saved or tried to. */
  written: Set<string>;
  /** Every set of values that a screen showed them. */
  seen: Set<string>;
}

export const fingerprint = (values: Values) => JSON.stringify(Object.entries(values).sort());

export type Ledger = ReturnType<typeof createLedger>;

/** The truth as users know it, kept apart from anything that the app stores. */
export function createLedger() {
  const accounts = new Map<string, Account>();
  let counter = 0;

  const ledger = {
    accounts,
    files: new Map<string, { bytes: Uint8Array; privateTo: UserName | null }>(),
    breaches: [] as string[],
    /** How often each thing of note happened, to show that a run was not empty. */
    events: new Map<string, number>(),
    restored: false,
    unique: () => ++counter,
    note: (event: string) => void ledger.events.set(event, (ledger.events.get(event) ?? 0) + 1),

    account(user: UserName, entryId: string) {
      const key = `${user} ${entryId}`;
      if (!accounts.has(key))
        accounts.set(key, {
          user,
          entryId,
          owed: null,
          drafts: null,
          written: new Set(),
          seen: new Set(),
        });
      return accounts.get(key)!;
    },

    /** Judges each operation as the server answers it. */
    witness({ user, operation, before, after, result }: Exchange) {
      const { written, seen } = ledger.account(user, operation.id);
      const breach = (what: string) => ledger.breaches.push(`${user} ${what} (${operation.id})`);
      ledger.note(`answered ${result.status}`);
      if (!written.has(fingerprint(operation.values))) breach("sent another's values");
      if (before && after!.version > before.version) {
        const replaced = fingerprint(before.values);
        if (!seen.has(replaced) && !written.has(replaced)) breach('overwrote a change unseen');
      }
    },
  };
  return ledger;
}
