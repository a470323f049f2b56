import { quote, suggest } from '../wording';

export type Path = PropertyKey[];

/** Something wrong in a definition, and where. */
export interface Fault {
  path: Path;
  message: string;
  /** Properties under `path` that should not be there. */
  keys?: string[];
}

export function* repeats(names: string[], pathOf: (index: number) => Path): Generator<Fault> {
  const seen = new Set<string>();
  for (const [index, name] of names.entries()) {
    if (seen.has(name)) yield { path: pathOf(index), message: `${quote(name)} is repeated` };
    seen.add(name);
  }
}

export function* unlessAmong(
  name: string,
  known: string[],
  what: string,
  path: Path,
): Generator<Fault> {
  if (!known.includes(name)) {
    yield { path, message: `${quote(name)} is not ${what}. ${suggest(name, known)}` };
  }
}

export function* within(parent: Path, faults: Iterable<Fault>): Generator<Fault> {
  for (const { path, message } of faults) yield { path: [...parent, ...path], message };
}
