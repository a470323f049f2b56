import { randomUUID } from 'node:crypto';
import { v7 as timeOrderedUuid } from 'uuid';
import type { z } from 'zod';
import type { ServerApi, SessionApi } from '@/api/serverApi';
import type { Application } from '@/models/application';
import type { Operation, ServerEntry } from '@/models/protocol';
import { toInstant } from '@/models/time';
import type { Values } from '@/models/values';
import type { definitionSchema } from '@/server/src/admin/definitions/definitionSchema';

export type DefinitionInput = z.input<typeof definitionSchema>;

export interface Membership {
  groups?: string[];
  areas?: string[];
}

export interface TestUser {
  id: string;
  displayName: string;
  email: string;
  password: string;
}

interface AssetInput {
  code: string;
  name: string;
  area: string;
  /** The parent's code. */
  parent?: string;
  active?: boolean;
}

/** An administrator's hold on a server. The real one and the fake both offer it. */
export interface SiteControls {
  api: ServerApi;
  addUser(displayName: string, membership?: Membership): Promise<TestUser>;
  /** Adds an application, or makes a new version of it. */
  applyApplication(definition: DefinitionInput): Application;
  /** `rights` is a list such as `view,create`, or `none`. The default is all three. */
  grant(user: TestUser, applicationId: string, rights?: string): void;
  addAssets(assets: AssetInput[]): Promise<void>;
  expireLicence(): Promise<void>;
  renewLicence(): Promise<void>;
  endSessions(user: TestUser): void;
}

export function generateLogin(displayName: string) {
  const email = `${displayName.toLowerCase().replace(/\W+/g, '.')}@plant.example`;
  return { displayName, email, password: randomUUID() };
}

export function rightsIn(list = 'view,edit,create') {
  const has = (right: string) => list.includes(right);
  return { canView: has('view'), canEdit: has('edit'), canCreate: has('create') };
}

export function createOf(
  { id, configVersion }: Pick<Application, 'id' | 'configVersion'>,
  values: Values,
): Operation {
  const now = toInstant(Date.now());
  return {
    op: 'create',
    opId: timeOrderedUuid(),
    id: timeOrderedUuid(),
    applicationId: id,
    configVersion,
    version: 0,
    baseOpId: null,
    values,
    createdAt: now,
    updatedAt: now,
  };
}

export function updateOf(base: ServerEntry, values: Values): Operation {
  const { id, applicationId, configVersion, version, opId, createdAt } = base;
  const operation = createOf({ id: applicationId, configVersion }, values);
  return { ...operation, op: 'update', id, version, baseOpId: opId, createdAt };
}

export async function send(session: SessionApi, ...operations: Operation[]) {
  const { epoch } = await session.changes({ cursor: '', limit: 1 });
  return (await session.sendEntries({ epoch, operations })).results;
}

/** Sends one operation that the server must accept. */
export async function write(session: SessionApi, operation: Operation) {
  const [result] = await send(session, operation);
  if (result?.status !== 200) throw new Error(`Not accepted: ${JSON.stringify(result)}`);
  return result.entry;
}

/** Every page from the first to the last. */
export async function allPages<Page extends { cursor: string; more: boolean }>(
  pageAt: (cursor: string) => Promise<Page>,
) {
  let page = await pageAt('');
  const pages = [page];
  while (page.more) pages.push((page = await pageAt(page.cursor)));
  return pages;
}
