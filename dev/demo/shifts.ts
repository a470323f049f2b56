import type { Round } from '@/models/application';
import { SKIP_REASON_FIELD } from '@/models/form';
import { currentPeriod, type Period } from '@/models/rounds';
import { DAY, HOUR, MINUTE } from '@/models/time';
import type { Values } from '@/models/values';
import { chance, type Story } from './story';

const HISTORY = 14 * DAY;
const SHIFT_HOURS = 12;
const TIME_PER_STOP = 2 * MINUTE;
const DONE_SO_FAR = 0.39;

const HOT_BEARING = '10-P-1042A';
const RISING_VIBRATION = '20-P-2210B';
const LEAKING_SEAL = '30-P-3110A';
const OUT_FOR_OVERHAUL = '10-P-1062B';

const HANDOVERS = [
  ['Steady running, nothing to report', 'Boiler 3 on warm standby.'],
  ['Changed over to feed pump B for the weekly test', 'Back on pump A after an hour.'],
  ['Fuel oil delivery taken into tank 4', 'Let it settle for 24 hours before drawing.'],
  ['Ion exchanger 3 regenerated', 'Conductivity is back within limits.'],
  ['Sootblowing done on boilers 1 and 2', 'Sootblower 14 stuck once and was wound out by hand.'],
  ['Intake screens fouled after heavy rain', 'Screen wash left running. Check it every two hours.'],
  ['Cooling fan 7 isolated for an oil change', 'The permit is on the control room desk.'],
  ['Fire pumps tested', 'Both started at the first attempt.'],
  ['Low water alarms tested on all boilers', 'All tripped at the marked level.'],
];

/** The last two weeks' periods, oldest first, ending with the current one. */
function periodsOf(round: Round, now: number): Period[] {
  const periods: Period[] = [];
  for (let time = now; time > now - HISTORY;) {
    const period = currentPeriod(round, time);
    periods.unshift(period);
    time = period.start - 1;
  }
  return periods;
}

/** The day shift starts when the round's day does. */
function operatorAt(round: Round, time: number): 'day' | 'night' {
  return time < currentPeriod({ ...round, everyHours: 24 }, time).start + SHIFT_HOURS * HOUR
    ? 'day'
    : 'night';
}

function readings(code: string, at: number, now: number): Values {
  const daysAgo = (now - at) / DAY;
  if (code === OUT_FOR_OVERHAUL && daysAgo < 2) {
    return { [SKIP_REASON_FIELD.key]: 'Isolated for overhaul' };
  }
  // Each pump has its own usual level, and a fault grows over the last five days.
  const reading = (key: string, typical: number, faulty?: string, rise = 0): number => {
    const usual = typical * (0.9 + 0.2 * chance(code, key));
    const fault = code === faulty ? rise * Math.max(0, 1 - daysAgo / 5) : 0;
    return Number((usual * (0.97 + 0.06 * chance(code, key, at)) + fault).toFixed(1));
  };
  const failingSeal = daysAgo < 2 ? { seal: 'Leaking', leakRate: 18 } : { seal: 'Weeping' };
  return {
    bearingTemperature: reading('temperature', 62, HOT_BEARING, 26),
    dischargePressure: reading('pressure', 7.4),
    vibration: reading('vibration', 2.4, RISING_VIBRATION, 3),
    ...(code === LEAKING_SEAL && daysAgo < 6 ? failingSeal : { seal: 'Dry' }),
  };
}

/** The rounds, walked one after another in every period, and partly walked in the current one. */
export function roundStories(rounds: Round[], now: number): Story[] {
  return rounds.flatMap((round, position) =>
    periodsOf(round, now).flatMap(({ start, end }) => {
      const walked = ({ assets }: Round): string[] =>
        end > now ? assets.slice(0, Math.round(assets.length * DONE_SO_FAR)) : assets;
      const finish = end > now ? now : start + 3 * HOUR;
      const pace = Math.min(TIME_PER_STOP, (finish - start) / rounds.flatMap(walked).length);
      const stopsLeft = rounds.slice(position).flatMap(walked).length;
      const by = operatorAt(round, finish);
      return walked(round).map((assetCode, index) => {
        const at = Math.ceil(finish - (stopsLeft - index) * pace);
        const values = readings(assetCode, at, now);
        return { at, by, applicationId: 'pump-round', assetCode, values };
      });
    }),
  );
}

/** A log at the end of each shift, on the clock that the round keeps. */
export function shiftLogStories(round: Round, now: number): Story[] {
  return periodsOf({ ...round, everyHours: SHIFT_HOURS }, now)
    .slice(0, -1)
    .map((period, index) => {
      const by = operatorAt(round, period.start);
      const [summary, notes] = HANDOVERS[index % HANDOVERS.length] ?? [];
      return {
        at: period.end - Math.round(10 + 15 * chance(period.end)) * MINUTE,
        by,
        applicationId: 'shift-log',
        values: {
          summary,
          notes,
          shift: by === 'day' ? 'Day' : 'Night',
          steamLoad: Math.round((by === 'day' ? 48 : 34) + 14 * chance('load', period.end)),
          boilers: ['Boiler 1', 'Boiler 2'],
        },
      };
    });
}
