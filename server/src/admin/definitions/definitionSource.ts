import { type Document, isNode, isScalar, LineCounter, parseDocument, visit } from 'yaml';
import { Problem } from '@/models/problem';
import { readTextFile } from '../textFile';
import { count, quote } from '../wording';
import type { Fault, Path } from './fault';

/** A parsed file that still knows where each of its parts was written. */
export interface DefinitionSource {
  document: Document;
  /** Throws one Problem that names the line of each fault, if there is any. */
  refuse(faults: Iterable<Fault>): void;
}

const ITEM_NAMES = new Map<PropertyKey | undefined, string>([
  ['fieldDefs', 'field'],
  ['rounds', 'round'],
  ['states', 'state'],
  ['transitions', 'transition'],
]);

/** `field "seal", showWhen.in` in place of `fieldDefs.4.showWhen.in.0`. */
function nameOf(document: Document, path: Path): string {
  const dotted = (steps: Path): string => steps.filter((s) => typeof s === 'string').join('.');
  const at = path.findIndex((step, i) => typeof step === 'number' && ITEM_NAMES.has(path[i - 1]));
  if (at < 0) return dotted(path);
  const item = path.slice(0, at + 1);
  const name = document.getIn([...item, 'key']) ?? document.getIn([...item, 'name']);
  const label = typeof name === 'string' ? quote(name) : Number(path[at]) + 1;
  return [`${ITEM_NAMES.get(path[at - 1])} ${label}`, dotted(path.slice(at))]
    .filter(Boolean)
    .join(', ');
}

/** Where the part starts or, if it is missing, the part that should hold it. */
function offsetOf(document: Document, path: Path): number {
  const node = document.getIn(path, true);
  if (isNode(node) && node.range) return node.range[0];
  return path.length === 0 ? 0 : offsetOf(document, path.slice(0, -1));
}

/** JSON is read as the YAML that it also is. */
export function openDefinitionSource(file: string): DefinitionSource {
  const lineCounter = new LineCounter();
  const place = (offset: number): string => `${file}:${lineCounter.linePos(offset).line}`;
  const document = parseDocument(readTextFile(file), {
    lineCounter,
    merge: true,
    prettyErrors: false,
    stringKeys: true,
  });

  const [error] = document.errors;
  if (error) {
    const cause =
      error.code === 'MULTIPLE_DOCS' ? 'Keep each application in its own file' : error.message;
    throw new Problem(`${place(error.pos[0])}: This cannot be read as YAML or JSON`, `${cause}.`);
  }
  visit(document, {
    Alias(_, alias) {
      if (alias.resolve(document)) return;
      throw new Problem(`${place(alias.range?.[0] ?? 0)}: Put text that starts with * in quotes.`);
    },
    // A property with no value is the same as none.
    Pair: (_, { value }) => (isScalar(value) && value.value === null ? visit.REMOVE : undefined),
  });

  return {
    document,
    refuse(faults) {
      const lines = [...faults].map(({ path, message, keys = [] }) =>
        [
          place(offsetOf(document, [...path, ...keys])),
          nameOf(document, path),
          message.replace(/[^.?]$/, '$&.'),
        ]
          .filter(Boolean)
          .join(': '),
      );
      if (lines.length === 0) return;
      const heading = `${file} has ${count(lines.length, 'fault')}, so nothing was changed.`;
      throw new Problem([heading, ...lines].join('\n  '));
    },
  };
}
