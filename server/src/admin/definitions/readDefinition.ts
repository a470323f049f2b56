import { type Document, isScalar } from 'yaml';
import type { z } from 'zod';
import { parseNumber } from '@/models/numbers';
import { quote, suggest } from '../wording';
import { readYesOrNo } from '../yesOrNo';
import { definitionFaults } from './definitionFaults';
import { type Definition, definitionSchema } from './definitionSchema';
import { type DefinitionSource, openDefinitionSource } from './definitionSource';

const EXPECTED: Partial<Record<string, string>> = {
  string: 'text',
  number: 'a number, such as 1500 or 7.4',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list, such as [A, B]',
  object: 'properties, each written as name: value',
};

const plainMessage: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'This is missing';
  switch (issue.code) {
    case 'invalid_type':
      return `Use ${EXPECTED[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `${quote(issue.input)} is not known. ${suggest(String(issue.input), issue.values.map(String))}`;
    case 'invalid_union':
      return 'Use text, a number, true or false. In a list of options, put numbers in quotes';
    case 'too_small':
      if (issue.origin !== 'number') return 'This cannot be empty';
      return `Must be ${issue.inclusive ? 'at least' : 'above'} ${issue.minimum}`;
    case 'too_big':
      if (issue.origin === 'array') return `List at most ${issue.maximum}`;
      return `Must be at most ${issue.maximum}${issue.origin === 'string' ? ' characters' : ''}`;
    default:
      return undefined;
  }
};

/** YAML takes the code 0042 for a number and `yes` for text. The schema knows what was meant. */
function readAsExpected(document: Document, issues: z.core.$ZodIssue[]): void {
  for (const issue of issues) {
    const node = document.getIn(issue.path, true);
    if (issue.code !== 'invalid_type' || !isScalar(node) || !node.source) continue;
    if (issue.expected === 'string') node.value = node.source;
    if (issue.expected === 'boolean') node.value = readYesOrNo(node.source) ?? node.value;
    if (issue.expected === 'number') {
      const parsed = parseNumber(node.source, '.');
      if ('value' in parsed) node.value = parsed.value;
    }
  }
}

export function definitionIn({ document, refuse }: DefinitionSource): Definition {
  const issues = (): z.core.$ZodIssue[] =>
    definitionSchema.safeParse(document.toJS(), { error: plainMessage }).error?.issues ?? [];
  readAsExpected(document, issues());
  refuse(issues());
  const definition = definitionSchema.parse(document.toJS());
  refuse(definitionFaults(definition));
  return definition;
}

export function readDefinition(file: string): Definition {
  return definitionIn(openDefinitionSource(file));
}
