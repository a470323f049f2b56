import type { StackRoutes } from '@/components/routes';
import type { Stop } from '@/db/rounds';

/** The form for a stop: what was saved there, else the draft left there, else a new entry. */
export function stopRoute(
  applicationId: string,
  round: string,
  { asset, entry, draftId }: Stop,
): StackRoutes['EntryForm'] {
  return { applicationId, round, assetId: asset.id, entryId: entry?.id ?? draftId ?? undefined };
}
