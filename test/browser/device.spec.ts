import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { openCamera } from './support/forms';
import type { Phone } from './support/phone';
import { photoOnServer } from './support/photos';
import { addOperator, GAUGE_CHECK, startShift } from './support/smallPlant';
import {
  addEntry,
  addProfile,
  openApplication,
  row,
  save,
  signIn,
  tapOnProfile,
} from './support/steps';
import { videoFiles } from './support/videos';

/** An EXIF segment whose one tag says "turn a quarter clockwise". */
const ON_ITS_SIDE = 'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';

async function sidewaysPhoto({ page }: Phone, size: { width: number; height: number }) {
  const address = await page.evaluate(
    (sides) => Object.assign(document.createElement('canvas'), sides).toDataURL('image/jpeg'),
    size,
  );
  const jpeg = Buffer.from(await (await fetch(address)).arrayBuffer());
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(ON_ITS_SIDE, 'hex'), jpeg.subarray(2)]);
}

async function choosePhoto(phone: Phone, buffer: Buffer) {
  const camera = await openCamera(phone, 'Photo');
  await camera.setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
}

test('the web build can be installed', async ({ phone }) => {
  await expect(phone.button('Connect')).toBeVisible();
  const devTools = await phone.context.newCDPSession(phone.page);

  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
});

test('a token is stored only under a key that cannot be read out', async ({ site, phone }) => {
  const [request] = await Promise.all([
    phone.page.waitForRequest('**/v1/config', { timeout: 0 }),
    addOperator(site).then((user) => signIn(phone, user)),
  ]);
  const token = (await request.headerValue('authorization'))!.replace('Bearer ', '');
  const stored = await phone.page.evaluate(async () => {
    const resultOf = <Result>(asked: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (asked.onsuccess = () => resolve(asked.result)));
    const database = await resultOf(indexedDB.open('gaugebook-secrets'));
    const [sealed] = await resultOf(
      database.transaction('secrets').objectStore('secrets').getAll(),
    );
    const text =
      new TextDecoder().decode(sealed.cipherText) + JSON.stringify([sealed, localStorage]);
    return { text, extractable: sealed.key.extractable };
  });

  expect(stored).toEqual({ text: expect.not.stringContaining(token), extractable: false });
});

test('a damaged photo is refused, and a small one is turned but not enlarged', async ({
  site,
  phone,
}) => {
  const user = await addOperator(site);
  await signIn(phone, user);
  await openApplication(phone, GAUGE_CHECK.name);
  await phone.tap('New entry');
  await phone.fill({ Pressure: '5' });

  await choosePhoto(phone, Buffer.from('not a picture'));
  await phone.sees('This browser cannot read that photo');
  await choosePhoto(phone, await sidewaysPhoto(phone, { width: 640, height: 480 }));
  await phone.tap('Keep');
  await save(phone);

  await expect.poll(() => site.entries(user)).toHaveLength(1);
  const photo = await photoOnServer(site, phone, site.entries(user)[0]!);
  expect(photo).toMatchObject({ width: 480, height: 640 });
});

test('a WebM that states no duration is measured all the same', async ({ site, phone }) => {
  await startShift(site, phone);
  const { short, tooLong } = await videoFiles(phone);
  async function chooseWithoutDuration(file: string) {
    const buffer = readFileSync(file);
    // Turns the four-byte Duration element into padding of the same length.
    buffer.write('ec4004', buffer.indexOf('448984', 0, 'hex'), 'hex');
    const camera = await openCamera(phone, 'Video');
    await camera.setFiles({ name: 'clip.webm', mimeType: 'video/webm', buffer });
  }
  await phone.tap('New entry');

  await chooseWithoutDuration(tooLong);
  await phone.sees('A video can be at most 60 seconds long');
  await chooseWithoutDuration(short);
  await phone.sees('Keep this video?');
});

test('a page closed mid-transaction blocks no other profile in a full browser', async ({
  site,
  phone,
}) => {
  const night = await addOperator(site, 'Night Operator');
  await signIn(phone, night);
  for (const name of ['Inspector', 'Technician', 'Fitter', 'Day Operator']) {
    await addProfile(phone, await addOperator(site, name));
  }
  // Keeps from SQLite's worker the commit that would end the first write of a download.
  await phone.page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    let written = false;
    Worker.prototype.postMessage = function (message) {
      const sql: string = message.data.source ?? '';
      written ||= sql.includes('CREATE TABLE');
      if (written && sql === 'COMMIT') document.title = 'Mid-transaction';
      else post.call(this, message);
    };
  });
  await tapOnProfile(phone, night, 'Switch');
  await expect(phone.page).toHaveTitle('Mid-transaction');

  await phone.reopen();

  await openApplication(phone, GAUGE_CHECK.name);
  await addEntry(phone, { Summary: 'After the cut', Pressure: '5' });
  await expect(row(phone, 'After the cut')).toContainText('Synced');
});

test('a time in the repeated hour outlasts an edit of another field', async ({ site, phone }) => {
  const secondHalfPastOne = '2025-10-26T01:30:45.120Z';
  const user = await addOperator(site);
  const started = { key: 'started', label: 'Started', type: 'datetime' } as const;
  site.applyApplication({ ...GAUGE_CHECK, fieldDefs: [started, ...GAUGE_CHECK.fieldDefs] });
  const values = { summary: 'Night check', pressure: 5, started: secondHalfPastOne };
  site.createEntry(user, GAUGE_CHECK.id, values);
  await signIn(phone, user);
  await openApplication(phone, GAUGE_CHECK.name);
  await row(phone, 'Night check').click();

  const input = phone.page.getByLabel('Started', { exact: true });
  await expect(input).toHaveValue('2025-10-26T01:30');
  await input.focus();
  await phone.fill({ Pressure: '6' });
  await save(phone);

  await expect.poll(() => site.entries(user)[0]?.values).toEqual({ ...values, pressure: 6 });
});
