import { applicationById } from '@/db/applications';
import { type ListedEntry, listEntries } from '@/db/entries';
import { readFact } from '@/db/facts';
import { listQueue } from '@/db/queue';
import { combineSides, compareSides } from '@/models/combine';
import { isRefused } from '@/models/entry';
import { mediaIn } from '@/models/media';
import type { Values } from '@/models/values';
import { openTransitions } from '@/models/workflow';
import type { EntryEditor } from '@/services/entryEditor';
import { fingerprint, type Ledger } from './ledger';
import type { ApplicationId, UserName } from './plant';
import type { Phone } from './world';

export type Typing = 'note' | 'reading' | 'photo';
export type Ending = 'save' | 'draft' | 'saveAndStay' | 'stay';
export type Choice = 'keepMine' | 'takeServer' | 'combineMine' | 'combineServer';

const pick = <T>(items: T[], index: number): T | undefined => items[index % items.length];

/** The person holding one phone. They use only what screens use, and tell the ledger. */
export function createUser(phone: Phone, ledger: Ledger) {
  let form: { editor: EntryEditor; user: UserName; app: unknown } | null = null;
  const openForm = () => (form?.app === phone.app ? form : null);
  const queue = () => phone.workspace().db.read((sql) => listQueue(sql, 1000));

  /** Until a write is confirmed, either it or the one before may be what is stored. */
  async function promised(
    kind: 'owed' | 'drafts',
    entryId: string,
    values: Values,
    write: () => Promise<unknown>,
  ) {
    const account = ledger.account(phone.user(), entryId);
    account.written.add(fingerprint(values));
    account[kind]?.push(fingerprint(values));
    if (kind === 'owed') account.drafts = null;
    if ((await write()) !== false) account[kind] = [fingerprint(values)];
  }

  function waive(entryId: string) {
    Object.assign(ledger.account(phone.user(), entryId), { owed: null, drafts: null });
  }

  async function closeForm() {
    const closing = openForm();
    form = null;
    await closing?.editor.close();
  }

  async function open(applicationId: string, entryId?: string) {
    await closeForm();
    const editor = await phone.workspace().openEntry({ applicationId, entryId });
    ledger.account(phone.user(), editor.entryId).seen.add(fingerprint(editor.values));
    form = { editor, user: phone.user(), app: phone.app };
  }

  async function type({ editor, user }: NonNullable<typeof form>, what: Typing) {
    const serial = ledger.unique();
    const privateTo = editor.application.visibility === 'own' ? user : null;
    // Autosave may store this at any moment, so the last draft is no longer the one to expect.
    ledger.account(user, editor.entryId).drafts = null;
    if (what === 'reading') return editor.form.set('reading', serial);
    editor.form.set('note', `${privateTo ? 'private to' : 'from'} ${user} ${serial}`);
    if (what === 'note') return;
    const bytes = Buffer.alloc(serial % 5 === 0 ? 300_000 : 500, `photo ${serial}`);
    const stop = editor.form.store.subscribe(({ inputs }) => {
      const { remoteKey } = mediaIn(inputs).at(-1) ?? {};
      if (remoteKey && !ledger.files.has(remoteKey))
        ledger.files.set(remoteKey, { bytes, privateTo });
    });
    await editor.keep('photos', phone.device.captureOf(bytes)).finally(stop);
  }

  async function resolve({ id, applicationId, record }: ListedEntry, choice: Choice) {
    const workspace = phone.workspace();
    const shown = record.server!;
    if (shown.updatedBy.displayName === phone.user() && !ledger.restored) {
      ledger.breaches.push(`${phone.user()} conflicted with their own write (${id})`);
    }
    ledger.account(phone.user(), id).seen.add(fingerprint(shown.values));
    ledger.note(choice);
    if (choice === 'keepMine') return workspace.keepMine(shown);
    if (choice === 'takeServer') return (waive(id), workspace.takeServer(id));

    const { application } = (await workspace.db.read((sql) =>
      applicationById(sql, applicationId),
    ))!;
    const rows = compareSides(application, {
      base: record.base!.values,
      mine: record.saved!.values,
      server: shown.values,
    });
    const side = choice === 'combineMine' ? 'mine' : 'server';
    const picks = Object.fromEntries(
      rows.filter((row) => !row.preselected).map((row) => [row.field.key, side] as const),
    );
    const values = combineSides(rows, picks)!;
    await promised(
      'owed',
      id,
      values,
      async () => !(await workspace.combine(shown, application, values)),
    );
  }

  return {
    closeForm,
    queue,
    resolve,
    create: (applicationId: ApplicationId) => open(applicationId),
    async openExisting(index: number) {
      await closeForm();
      const entries = await phone.workspace().db.read((sql) => listEntries(sql, {}, 1000));
      // In an order that all phones share, so that they often meet on one entry.
      const entry = pick(
        entries.sort(
          (a, b) => Number(!a.serverId) - Number(!b.serverId) || a.id.localeCompare(b.id),
        ),
        index,
      );
      if (entry) await open(entry.applicationId, entry.id);
    },
    async fill(typing: Typing[], ending: Ending) {
      const current = openForm();
      if (!current?.editor.editable) return;
      const { editor } = current;
      for (const what of typing) await type(current, what);
      if (ending === 'stay') return;
      const { values } = editor.form.validate();
      if (ending === 'draft') await promised('drafts', editor.entryId, values, editor.saveDraft);
      else await promised('owed', editor.entryId, values, editor.save);
      ledger.note(ending === 'draft' ? 'drafts' : 'saves');
      if (ending !== 'saveAndStay') await closeForm();
    },
    async handleError(index: number, giveUp: boolean) {
      await closeForm();
      const entry = pick(
        (await queue()).filter(({ status }) => status === 'error'),
        index,
      );
      if (!entry) return;
      if (!giveUp || !isRefused(entry.record)) return phone.workspace().retry(entry.id);
      waive(entry.id);
      await phone.workspace().giveUp(entry.id);
    },
    async handleConflict(index: number, choice: Choice) {
      await closeForm();
      const entry = pick(
        (await queue()).filter(({ status }) => status === 'conflict'),
        index,
      );
      if (entry) await resolve(entry, choice);
    },
    async transition(index: number) {
      const { db, transition } = phone.workspace();
      const entries = await db.read((sql) =>
        listEntries(sql, { applicationId: 'request', filter: 'synced' }, 1000),
      );
      const permitted = await db.read((sql) => applicationById(sql, 'request'));
      const groups = (await db.read((sql) => readFact(sql, 'groups'))) ?? [];
      const steps = entries.flatMap(({ record, workflowState, authorName }) =>
        openTransitions(permitted!.application, workflowState, {
          isAuthor: !authorName,
          groups,
        }).map(({ key }) => ({ record, key })),
      );
      const step = pick(steps, index);
      if (!step) return;
      await transition(step.record.server!, step.key, '');
      ledger.note('transitions');
    },
    /** Switches to a user's profile, signing in where that is asked for. */
    async become(user: UserName) {
      const { id } = phone.profileOf(user);
      if (phone.user() !== user) {
        await closeForm();
        if ((await phone.app.accounts.switchTo(id)) === 'done') return ledger.note('switches');
      } else if (!phone.profiles().endedSessions.includes(id)) return;
      await phone.signIn(user);
    },
  };
}
