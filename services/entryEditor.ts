import { writeFact } from '@/db/facts';
import { rememberAsset } from '@/db/recentAssets';
import type { Capture, LocationFailure } from '@/device/types';
import { isLicensed } from '@/models/appState';
import { isCreated } from '@/models/entry';
import { withDraft, withSave } from '@/models/entryEdits';
import { assetFieldOf, assetOf, SKIP_REASON_FIELD } from '@/models/form';
import { MAX_ATTACHMENTS, mediaIn, TOO_MANY_ATTACHMENTS } from '@/models/media';
import { MESSAGES } from '@/models/messages';
import { Problem } from '@/models/problem';
import type { LocationStamp, MediaKind, Values } from '@/models/values';
import type { ProfileContext } from '@/sync/profileContext';
import { requireWithinLimits, storeCapture } from './attachments';
import { createAutosave } from './autosave';
import { createEntryWriter } from './entryWriter';
import { createForm, type Form } from './formState';
import type { OpenedEntry } from './openEntry';

/** One open form. Typing is stored as a draft by itself; every failure is thrown. */
export interface EntryEditor extends OpenedEntry {
  entryId: string;
  form: Form;
  /** Validates, stores and queues. False, with the errors in the form, if it is not valid. */
  save(): Promise<boolean>;
  /** Saves a round's stop as skipped: only its asset and the reason. */
  skip(reason: string): Promise<boolean>;
  saveDraft(): Promise<void>;
  /** Gives up the draft, which leaves what was saved before, if anything. Close the form after. */
  discardDraft(): Promise<void>;
  /** Stores the draft, then opens the camera. A second call meanwhile gives `cancelled`. */
  capture(fieldKey: string, kind: MediaKind): Promise<Capture | 'cancelled' | 'denied'>;
  keep(fieldKey: string, capture: Capture): Promise<void>;
  /** Fills a location field with where the phone is now. `precise` asks for GPS. */
  locate(fieldKey: string, options: { precise: boolean }): Promise<LocationStamp | LocationFailure>;
  /** Stores any typing that is not stored yet. */
  flush(): Promise<void>;
  /** Flushes, and lets go of the form. */
  close(): Promise<void>;
}

const KEPT_AS_DRAFT = 'What you typed is kept as a draft.';

export function createEntryEditor(
  context: ProfileContext,
  opened: OpenedEntry,
  events: { onQueued(): void; onClose(): void },
): EntryEditor {
  const { clock, device, stores, monitor } = context;
  const { application } = opened;
  const entryId = opened.record.id;
  const form = createForm(opened, clock);
  const writeEntry = createEntryWriter(context, opened.record);
  const autosave = createAutosave(opened, form, writeEntry, clock);
  const inputs = (): Values => form.store.getState().inputs;
  let capturing = false;
  let closed = false;

  function reasonNotToSave(): string | null {
    if (!isLicensed(stores.connection.getState())) return MESSAGES.licenceInvalid;
    const createsWorkflow = application.isWorkflow && !isCreated(opened.record);
    return createsWorkflow && monitor.isDown() ? MESSAGES.workflowNeedsConnection : null;
  }

  async function save(typed: Values): Promise<boolean> {
    const { values, valid } = form.validate(typed);
    if (!valid) return false;
    const reason = reasonNotToSave();
    if (reason) {
      await autosave.store({ evenIfUntouched: true });
      throw new Problem(reason, KEPT_AS_DRAFT);
    }
    const asset = assetOf(application, values);
    await autosave.supersede(() =>
      writeEntry(
        (record) => withSave(record, values, application.configVersion, clock.now()),
        asset && ((sql) => rememberAsset(sql, asset.id)),
      ),
    );
    events.onQueued();
    return true;
  }

  function discardIfRefused(capture: Capture): void {
    try {
      requireWithinLimits(capture);
    } catch (refusal) {
      device.camera.discard(capture);
      throw refusal;
    }
  }

  function requireRoomForMedia(): void {
    if (mediaIn(inputs()).length >= MAX_ATTACHMENTS)
      throw new Problem(TOO_MANY_ATTACHMENTS, 'Remove one to add another.');
  }

  return {
    ...opened,
    entryId,
    form,
    save: () => save(inputs()),
    skip(reason) {
      const key = assetFieldOf(application)?.key ?? '';
      return save({ [key]: inputs()[key], [SKIP_REASON_FIELD.key]: reason });
    },
    saveDraft: () => autosave.store({ evenIfUntouched: true }),
    discardDraft: () =>
      autosave.supersede(() => writeEntry((record) => withDraft(record, null, clock.now()))),
    async capture(fieldKey, kind) {
      if (capturing) return 'cancelled';
      requireRoomForMedia();
      capturing = true;
      try {
        const target = { applicationId: application.id, entryId, fieldKey };
        await autosave.store({ evenIfUntouched: true }, (sql) =>
          writeFact(sql, 'capturing', target),
        );
        const result = await device.camera.capture(kind);
        if (typeof result === 'object') discardIfRefused(result);
        return result;
      } finally {
        capturing = false;
        // The draft is already safe, and failing to tidy up must not cost the photo.
        await autosave
          .store({ evenIfUntouched: false }, (sql) => writeFact(sql, 'capturing', null))
          .catch(() => undefined);
      }
    },
    async keep(fieldKey, capture) {
      requireRoomForMedia();
      const item = await storeCapture(context, entryId, capture);
      form.set(fieldKey, [...mediaIn({ held: inputs()[fieldKey] }), item]);
      await autosave.flushOrWarn();
    },
    async locate(fieldKey, options) {
      const fix = await device.locate(options);
      if (typeof fix === 'string') return fix;
      // A position that arrives after Save must not start a draft behind the user's back.
      if (!closed) form.set(fieldKey, fix);
      return { ...fix, entryId, fieldKey };
    },
    flush: autosave.flush,
    close() {
      closed = true;
      return autosave.flush().finally(events.onClose);
    },
  };
}
