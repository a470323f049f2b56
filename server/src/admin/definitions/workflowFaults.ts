import type { Workflow } from '@/models/application';
import { type Fault, repeats, unlessAmong } from './fault';

function* unknownStates({ initial, states, transitions }: Workflow): Generator<Fault> {
  const keys = states.map(({ key }) => key);
  yield* unlessAmong(initial, keys, 'a state', ['initial']);
  for (const [index, { from, to }] of transitions.entries()) {
    for (const state of from) {
      yield* unlessAmong(state, keys, 'a state', ['transitions', index, 'from']);
    }
    yield* unlessAmong(to, keys, 'a state', ['transitions', index, 'to']);
  }
}

export function* workflowFaults(workflow: Workflow): Generator<Fault> {
  for (const list of ['states', 'transitions'] as const) {
    const keys = workflow[list].map(({ key }) => key);
    yield* repeats(keys, (index) => [list, index, 'key']);
  }
  yield* unknownStates(workflow);
}

/** `occupied` are the states that entries are in now, which may no longer have a way in. */
export function* strandedStates(workflow: Workflow, occupied: string[]): Generator<Fault> {
  const reached = new Set([workflow.initial, ...occupied]);
  // A Set's iterator also visits what is added on the way.
  for (const state of reached) {
    for (const { from, to } of workflow.transitions) if (from.includes(state)) reached.add(to);
  }
  for (const [index, { key }] of workflow.states.entries()) {
    if (!reached.delete(key)) {
      yield { path: ['states', index], message: 'No transition leads here from the initial state' };
    }
  }
  for (const key of reached) {
    yield { path: ['states'], message: `Entries are still in the state "${key}", so keep it` };
  }
}
