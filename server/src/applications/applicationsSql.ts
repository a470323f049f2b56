import type { Application } from '@/models/application';
import { toInstant } from '@/models/time';
import { tagOf } from '@/server/src/digest';
import type { Site } from '@/server/src/site/site';

const CURRENT_TAGS = `
  SELECT tag FROM applications AS a
  JOIN application_versions AS v ON v.application_id = a.id AND v.config_version = a.config_version`;
const VERSION_TAGS = 'SELECT tag FROM application_versions WHERE application_id = ?';

function definitionOf(site: Site, tag: string): Application {
  const known = site.parsed.applications.get(tag);
  if (known) return known;
  const text = site
    .sql('SELECT definition FROM application_versions WHERE tag = ?')
    .pluck()
    .get(tag);
  const application = JSON.parse(text as string) as Application;
  site.parsed.applications.set(tag, application);
  return application;
}

function select(site: Site, tagQuery: string, ...parameters: unknown[]): Application[] {
  return site
    .sql<string>(tagQuery)
    .pluck()
    .all(...parameters)
    .map((tag) => definitionOf(site, tag));
}

export function listApplications(site: Site): Application[] {
  return select(site, `${CURRENT_TAGS} ORDER BY a.rowid`);
}

export function findApplication(site: Site, id: string): Application | undefined {
  return select(site, `${CURRENT_TAGS} WHERE a.id = ?`, id)[0];
}

/** Changes with the definition, even where a restore has made its `configVersion` come round. */
export function definitionTag(site: Site, id: string): string | undefined {
  return site.sql<string>(`${CURRENT_TAGS} WHERE a.id = ?`).pluck().get(id);
}

export function findApplicationVersion(
  site: Site,
  id: string,
  configVersion: number,
): Application | undefined {
  return select(site, `${VERSION_TAGS} AND config_version = ?`, id, configVersion)[0];
}

/** Oldest first. */
export function listApplicationVersions(site: Site, id: string): Application[] {
  return select(site, `${VERSION_TAGS} ORDER BY config_version`, id);
}

export function insertApplicationVersion(site: Site, application: Application): void {
  const { id, configVersion } = application;
  const appliedAt = toInstant(site.clock.now());
  site
    .sql(
      `INSERT INTO applications VALUES (?, ?)
       ON CONFLICT (id) DO UPDATE SET config_version = excluded.config_version`,
    )
    .run(id, configVersion);
  site
    .sql('INSERT INTO application_versions VALUES (?, ?, ?, ?, ?)')
    .run(id, configVersion, tagOf(application), appliedAt, JSON.stringify(application));
}
