import type { Command } from 'commander';
import { Document } from 'yaml';
import { requireApplication } from '@/server/src/applications/applications';
import { listApplications } from '@/server/src/applications/applicationsSql';
import { listGrants } from '@/server/src/applications/grantsSql';
import type { Context } from '../context';
import { applyDefinitionFile } from '../definitions/applyDefinition';
import { countEntries } from '../sql/entriesSql';
import { count } from '../wording';
import { describeRights } from './grant';
import { examples, INVOCATION } from './help';

const APPLY_EXAMPLE = examples('apps apply docs/examples/pump-round.yaml');

function apply(context: Context, file: string): void {
  const site = context.siteOrNew();
  const { application, changed, warnings } = applyDefinitionFile(site, file);
  const { id, name, configVersion, fieldDefs } = application;
  const verb = configVersion === 1 ? 'Added' : 'Updated';
  context.say(
    changed
      ? `${verb} ${id} (${name}): version ${configVersion}, with ${count(fieldDefs.length, 'field')}.`
      : `${id} is unchanged, at version ${configVersion}.`,
  );
  if (listGrants(site, id).length === 0) {
    context.say(`Nobody may use it yet. Next: ${INVOCATION} grant @GROUP ${id} view,edit,create`);
  }
  for (const warning of warnings) context.warn(warning);
}

function list(context: Context): void {
  const site = context.site();
  const rows = listApplications(site).map((application) => [
    application.id,
    application.name,
    String(application.configVersion),
    application.mobileEnabled ? 'yes' : 'no',
    application.isWorkflow ? 'yes' : 'no',
    String(countEntries(site, { applicationId: application.id, from: null, until: null })),
  ]);
  if (rows.length === 0) context.say('There are no applications yet. Add one with "apps apply".');
  else context.table([['Id', 'Name', 'Version', 'Mobile', 'Workflow', 'Entries'], ...rows]);
}

/** What the file does not hold goes in a comment, so that the output can be applied again. */
function show(context: Context, id: string): void {
  const site = context.site();
  const { serverId, configVersion, ...definition } = requireApplication(site, id);
  const rights = listGrants(site, id).map((grant) => `${grant.holder}: ${describeRights(grant)}`);
  const document = new Document(definition);
  const heading = ` Version ${configVersion}. Rights:${rights.length > 0 ? '' : ' nobody has any.'}`;
  document.commentBefore = [heading, ...rights].join('\n   ');
  context.say(document.toString().trimEnd());
}

export function addAppCommands(program: Command, context: Context): void {
  const apps = program
    .command('apps')
    .description('define the applications that phones show')
    .addHelpText('after', APPLY_EXAMPLE);

  apps
    .command('apply')
    .description('add an application, or make a new version of it; see docs/applications.md')
    .argument('<file>', 'one application, in YAML or JSON', context.path)
    .addHelpText('after', APPLY_EXAMPLE)
    .action((file: string) => apply(context, file));

  apps
    .command('list')
    .description('list the applications')
    .addHelpText('after', examples('apps list'))
    .action(() => list(context));

  apps
    .command('show <id>')
    .description("print an application's definition, and who has rights in it")
    .addHelpText('after', examples('apps show pump-round'))
    .action((id: string) => show(context, id));
}
