import { parseArgs } from 'node:util';
import fc from 'fast-check';
import { preparePlant } from './plant';
import { runSchedule } from './run';
import { schedules } from './schedule';

async function simulate() {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { runs: { ...text, default: '10000' }, seed: text, path: text },
  });
  const seed = Number(values.seed ?? Math.floor(Math.random() * 2 ** 31));
  console.log(`Running ${values.runs} schedules from seed ${seed}`);

  const plant = await preparePlant();
  const totals: Record<string, number> = {};
  const property = fc.asyncProperty(schedules, async (schedule) => {
    const events = await runSchedule(plant, schedule);
    for (const [event, count] of events.set('steps', schedule.steps.length))
      totals[event] = (totals[event] ?? 0) + count;
  });
  const result = await fc.check(property, {
    seed,
    path: values.path,
    numRuns: Number(values.runs),
    unbiased: true,
  });

  if (result.failed) {
    console.error(fc.stringify(result.counterexample), result.errorInstance);
    console.error(`Replay: npm run simulate -- --seed=${seed} --path=${result.counterexamplePath}`);
    process.exitCode = 1;
  } else {
    console.table(totals);
    console.log(`${result.numRuns} schedules kept every promise`);
  }
}

void simulate();
