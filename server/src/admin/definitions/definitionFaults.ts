import type { Round } from '@/models/application';
import { currentPeriod } from '@/models/rounds';
import { codeKey } from '../assets/planImport';
import { quote } from '../wording';
import type { Definition } from './definitionSchema';
import { type Fault, repeats, unlessAmong, within } from './fault';
import { fieldFaults } from './fieldFaults';
import { workflowFaults } from './workflowFaults';

function hasUsableTimeZone(round: Round): boolean {
  // Node takes abbreviations too, and reads BST as Bangladesh.
  if (!round.timeZone.includes('/') && round.timeZone !== 'UTC') return false;
  try {
    currentPeriod(round, Date.now());
    return true;
  } catch {
    return false;
  }
}

function* roundFaults({ rounds, fieldDefs }: Definition): Generator<Fault> {
  const assetField = fieldDefs.find(({ type }) => type === 'asset');
  if (rounds.length > 0 && (!assetField || assetField.showWhen)) {
    yield { path: [], message: 'A round needs a field of type asset that is always shown' };
  }
  const names = rounds.map(({ name }) => name);
  yield* repeats(names, (index) => [index, 'name']);
  for (const [index, round] of rounds.entries()) {
    yield* repeats(round.assets.map(codeKey), (stop) => [index, 'assets', stop]);
    if (!hasUsableTimeZone(round)) {
      const message = `${quote(round.timeZone)} is not a time zone. Use a name such as Europe/London`;
      yield { path: [index, 'timeZone'], message };
    }
  }
}

/** Where the parts of a well-formed definition do not fit each other. */
export function* definitionFaults(definition: Definition): Generator<Fault> {
  const { fieldDefs, titleField, workflow, isWorkflow } = definition;
  yield* within(['fieldDefs'], fieldFaults(fieldDefs));
  if (titleField !== undefined) {
    const keys = fieldDefs.map(({ key }) => key);
    yield* unlessAmong(titleField, keys, 'the key of a field', ['titleField']);
  }
  yield* within(['rounds'], roundFaults(definition));
  if (workflow) {
    if (!isWorkflow) yield { path: ['workflow'], message: 'A workflow needs isWorkflow: true' };
    yield* within(['workflow'], workflowFaults(workflow));
  }
}
