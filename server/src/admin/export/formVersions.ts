import type { Application, FieldDef } from '@/models/application';
import { assetOf } from '@/models/form';
import { workflowStateOf } from '@/models/workflow';
import { requireApplication } from '@/server/src/applications/applications';
import { listApplicationVersions } from '@/server/src/applications/applicationsSql';
import type { Site } from '@/server/src/site/site';
import type { VersionRecord } from '../sql/entriesSql';

/** An application through all of its versions. */
export interface FormVersions {
  all: Application[];
  /** Today's form, followed by every field that it once had, each with a heading as its label. */
  whole: Application;
  savedUnder(record: VersionRecord): Application;
  assetCodeOf(record: VersionRecord): string | null;
  stateOf(record: VersionRecord): string | null;
}

function everyField(current: Application, versions: Application[]): FieldDef[] {
  const present = new Set(current.fieldDefs.map(({ key }) => key));
  const latest = new Map(versions.flatMap(({ fieldDefs }) => fieldDefs.map((f) => [f.key, f])));
  const removed = [...latest.values()].filter(({ key }) => !present.has(key));
  return [...current.fieldDefs, ...removed].map((field, _, fields) => {
    const isShared = fields.some((other) => other !== field && other.label === field.label);
    const notes = [field.unit, isShared && field.key, !present.has(field.key) && 'removed'];
    const note = notes.filter(Boolean).join(', ');
    return { ...field, label: note ? `${field.label} (${note})` : field.label };
  });
}

export function formVersionsOf(site: Site, id: string): FormVersions {
  const current = requireApplication(site, id);
  const all = listApplicationVersions(site, id);
  const byNumber = new Map(all.map((version) => [version.configVersion, version]));
  const savedUnder = (record: VersionRecord): Application =>
    byNumber.get(record.configVersion) ?? current;
  return {
    all,
    whole: { ...current, fieldDefs: everyField(current, all) },
    savedUnder,
    assetCodeOf: (record) => assetOf(savedUnder(record), record.values)?.code ?? null,
    stateOf: ({ workflowState }) => workflowStateOf(current, workflowState)?.label ?? workflowState,
  };
}
