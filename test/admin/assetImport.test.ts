import writeExcelFile from 'write-excel-file/node';
import { importAssets } from '@/server/src/admin/assets/importAssets';
import { findAsset } from '@/server/src/admin/sql/assetsSql';
import { siteState } from '@/server/src/site/siteSql';
import { Desk } from './desk';

let desk: Desk;
beforeEach(() => void (desk = new Desk()));
afterEach(() => desk.remove());

const register = () =>
  desk.site.db
    .prepare(
      `SELECT a.code, a.name, a.area, p.code, a.active
       FROM assets AS a LEFT JOIN assets AS p ON p.id = a.parent_id ORDER BY a.code`,
    )
    .raw()
    .all()
    .map((row) => (row as unknown[]).join('|'));
const version = () => siteState(desk.site).assetDbVersion;
const csv = (content: string | Buffer, options = '') =>
  `assets import ${desk.write('assets.csv', content)} ${options}`.trim();

async function workbook(sheets: Record<string, any[][]>) {
  const parts = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
  await writeExcelFile(parts).toFile(desk.path('assets.xlsx'));
  return 'assets import assets.xlsx';
}

const BODY = 'P-1,6" pump – Süd,Boiler house,0042,no\n0042,Boiler,Boiler house,,yes\n';
const CLEAN = `code,name,area,parent,active\n${BODY}`;
const EXPECTED = ['0042|Boiler|Boiler house||1', 'P-1|6" pump – Süd|Boiler house|0042|0'];
const cellsOf = (text: string) => text.split('\n').map((line) => line.split(','));

describe('a CSV file', () => {
  test.each([
    ['as it is', CLEAN],
    ['with semicolons and a mark', `\ufeffsep=;\n${CLEAN.replaceAll(',', ';')}`],
    ['with tabs and CRLF', CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r\n')],
    ['with padded quotes', `"code" , "name" , "area" , "parent" , "active"\n${BODY}`],
    ['under titles and empty rows', `Equipment\nArea:,North\n\n,,,,\n${CLEAN}`],
    ['with usual headings', `EQUIPMENT NO.,Description, Location ,Parent tag,In service?\n${BODY}`],
    ['with other words for yes and no', CLEAN.replace(',no', ',FALSE').replace(',yes', ', Y ')],
    ['with its header again and a total', `${CLEAN}\ncode,name,area,parent,active\nTotal,2,,,\n`],
  ])('reads the same %s', async (_name, text) => {
    expect(await desk.ok(csv(text))).toContain('2 added, 0 updated');
    expect(register()).toEqual(EXPECTED);
  });

  test.each([
    ['windows-1252', Buffer.from(CLEAN.replace('–', '\x96'), 'latin1')],
    ['utf-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ])('in %s is refused until its encoding is named', async (encoding, bytes) => {
    expect(await desk.refused(csv(bytes))).toContain(`--encoding ${encoding}`);
    await desk.ok(csv(bytes, `--encoding ${encoding}`));
    expect(register()).toEqual(EXPECTED);
  });

  test.each([
    ['--code COLUMN. The headings found: "Ref", "What"', 'Ref,What\nP-1,Pump'],
    ['could be in "ID" or "Tag". Choose with --code', 'ID,Tag\n1,P-1'],
    ['"Perhaps"', 'code,status\nP-1,Perhaps'],
    ['more cells than headings', 'code,name,area\nP-1,Pump, feed,North'],
    ['row 3 cannot be read', 'code,name\nP-1,Pump\nP-2,"Pump\nP-3,Fan'],
    ['row 2 cannot be read', 'code,name\nP-1,"Pump\nP-2,"Fan"\nP-3,Drum'],
    ['has been rounded', 'code,name\n1.23457E+11,Pump'],
    ['longer than 100 characters', `code\n${'P'.repeat(101)}`],
    ['a row that is longer', ','.repeat(300_000)],
    ['no assets to import', 'code,name\n'],
  ])('is refused with: %s', async (message, text) => {
    expect(await desk.refused(csv(text))).toContain(message);
    expect(register()).toEqual([]);
  });

  test('takes the columns that are named, and ignores one given as none', async () => {
    const text = 'ID,Tag,What,Status\n1,P-1,Pump,Perhaps';
    expect(await desk.refused(csv(text, '--code Tagg'))).toContain('Did you mean "Tag"?');
    await desk.ok(csv(text, '--code tag --name What --active none'));
    expect(register()).toEqual(['P-1|Pump|||1']);
  });

  test('with semicolons may have commas, quotes and line breaks in its text', async () => {
    await desk.ok(csv('Tag;Name\nP-1;"Pump, ""A""\nfeed"\nP-2;"Fan, "\n'));
    expect(register()).toEqual(['P-1|Pump, "A" feed|||1', 'P-2|Fan,|||1']);
  });
});

describe('a workbook', () => {
  test('is read from its one sheet of assets', async () => {
    await desk.ok(await workbook({ Notes: [['Read me']], Plant: cellsOf(`Register\n\n${CLEAN}`) }));
    expect(register()).toEqual(EXPECTED);
  });

  test('with several needs --sheet', async () => {
    const command = await workbook({ North: cellsOf(CLEAN), South: [['Tag'], [1042]] });
    expect(await desk.refused(command)).toContain('"North", "South". Choose with --sheet');
    await desk.ok(`${command} --sheet south`);
    expect(register()).toEqual(['1042|1042|||1']);
  });

  test.each([
    ['leading zeros', { value: 42, format: '00000' }],
    ['has become a date', { value: new Date(0), type: Date, format: 'dd/mm/yyyy' }],
  ])('does not garble a code: %s', async (message, cell) => {
    const complaint = await desk.refused(await workbook({ Plant: [[null], ['Tag'], [cell]] }));
    expect(complaint).toContain(message);
    expect(complaint).toContain('in row 3');
  });

  test('that is something else says so', async () => {
    desk.write('old.xls', CLEAN);
    expect(await desk.refused('assets import old.xls')).toContain('cannot be read as an .xlsx');
  });
});

test('blank and repeated codes stop everything, unless they are skipped', async () => {
  const text = 'Register\ncode,name\nP-1,Pump\n,Fan\n\np-1,Twin\nP-2,';
  const complaint = await desk.refused(csv(text));
  expect(complaint).toContain('The code is blank, in row 4');
  expect(complaint).toContain('The code is repeated, in row 6 ("p-1", as in row 3)');
  expect([register(), version()]).toEqual([[], 0]);

  expect(await desk.ok(csv(text, '--skip-invalid'))).toContain('2 skipped');
  expect(register()).toEqual(['P-1|Pump|||1', 'P-2|P-2|||1']);
});

test('missing and circular parents are reported and left out', async () => {
  const report = await desk.ok(csv('code,parent\nD,A\nA,B\nB,A\nC,C\nE,Z'));
  expect(report).toContain('leads back to the asset itself and was left out, in 3 rows: 3, 4, 5');
  expect(report).toContain('not a known asset and was left out, in row 6 ("Z")');
  expect(register()).toEqual(['A|A|||1', 'B|B|||1', 'C|C|||1', 'D|D||A|1', 'E|E|||1']);

  expect(await desk.ok(csv('code,parent\nA,D'))).toContain('leads back to the asset itself');
  expect(findAsset(desk.site, 'A')?.parentId).toBeNull();
});

test('a second import keeps ids, other assets and the columns that it lacks', async () => {
  await desk.ok(csv(CLEAN));
  const [id, first] = [findAsset(desk.site, 'P-1')?.id, version()];

  expect(await desk.ok(csv(CLEAN))).toContain('2 unchanged');
  expect(await desk.ok(csv('code,name\np-1,Pump', '--dry-run'))).toContain('1 updated');
  expect([register(), version()]).toEqual([EXPECTED, first]);

  expect(await desk.ok(csv('code,name\np-1,Pump'))).toContain('Left alone: 1 other asset');
  expect(register()).toEqual([EXPECTED[0], 'P-1|Pump|Boiler house|0042|0']);
  expect(findAsset(desk.site, 'P-1')?.id).toBe(id);
  expect(version()).toBeGreaterThan(first);
});

test('reading and comparing need no write lock', async () => {
  await desk.ok(csv(CLEAN));
  desk.site.db.exec('BEGIN IMMEDIATE');
  expect(await desk.ok(csv(CLEAN))).toContain('2 unchanged');
});

test('a chain of parents may be very long', async () => {
  const rows = Array.from({ length: 20_000 }, (_, n) => ({ code: `A${n}`, parent: `A${n + 1}` }));
  const result = await importAssets(desk.site, [...rows, { code: 'A20000' }]);
  expect(result).toMatchObject({ added: 20_001, warnings: [] });
});
