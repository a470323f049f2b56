import { matchRuns } from './matchRuns';

const marked = (text: string, query: string) =>
  matchRuns(text, query)
    .map((run) => (run.matched ? `[${run.text}]` : run.text))
    .join('');

test.each([
  ['10-P-1042A', 'p1042', '10-[P-1042]A'],
  ['10-P-1042A', '10 p 1042', '[10-P-1042]A'],
  ['Boiler feed pump', 'pump boil', '[Boil]er feed [pump]'],
  ['Naâma solar', 'naama', '[Naâma] solar'],
  ['Großer Kessel', 'grosser', '[Großer] Kessel'],
  ['🔥 Burner', 'burn', '🔥 [Burn]er'],
  ['Boiler feed pump', 'turbine', 'Boiler feed pump'],
  ['10-P-1042A', ' - ', '10-P-1042A'],
])('%s searched by "%s" reads %s', (text, query, expected) => {
  expect(marked(text, query)).toBe(expected);
});
