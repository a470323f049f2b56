import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import * as fc from 'fast-check';
import { preparePlant } from './plant';
import { runSchedule } from './run';
import { schedules } from './schedule';

const text = { type: 'string' } as const;
const { values } = parseArgs({
  options: { runs: text, seed: text, path: text, shard: { type: 'boolean' } },
});
const seed = Number(values.seed ?? Math.floor(Math.random() * 2 ** 30));
const runs = Number(values.runs ?? (values.path ? 1 : 10_000));
// A fixed size, so that a seed means the same schedules however many cores there are.
const RUNS_PER_SHARD = 250;

async function runShard() {
  const plant = await preparePlant();
  const property = fc.asyncProperty(schedules, async (schedule) => {
    const events = await runSchedule(plant, schedule);
    if (values.shard)
      process.send!([['schedules', 1], ['steps', schedule.steps.length], ...events]);
  });
  const result = await fc.check(property, {
    seed,
    path: values.path,
    numRuns: runs,
    unbiased: true,
  });
  if (result.failed) {
    console.error(fc.stringify(result.counterexample), result.errorInstance);
    console.error(`Replay: npm run simulate -- --seed=${seed} --path=${result.counterexamplePath}`);
    process.exitCode = 1;
  } else if (values.path) console.log('This schedule keeps every promise');
}

async function runAll() {
  console.log(`Running ${runs} schedules from seed ${seed}`);
  const totals: Record<string, number> = {};
  let started = 0;

  async function takeShards() {
    while (started * RUNS_PER_SHARD < runs && !process.exitCode) {
      const share = Math.min(RUNS_PER_SHARD, runs - started * RUNS_PER_SHARD);
      const shard = fork(__filename, ['--shard', `--seed=${seed + started++}`, `--runs=${share}`]);
      shard.on('message', (events: [string, number][]) => {
        for (const [event, count] of events) totals[event] = (totals[event] ?? 0) + count;
      });
      const [status] = await once(shard, 'close');
      if (status !== 0) process.exitCode = 1;
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, takeShards));

  if (process.exitCode) return;
  console.table(totals);
  console.log(`${totals.schedules} schedules kept every promise`);
}

void (values.shard || values.path ? runShard() : runAll());
