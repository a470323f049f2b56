import { randomUUID } from 'node:crypto';
import { applicationWith } from '@/test/support/applicationWith';
import { combineSides, compareSides } from './combine';

const text = { type: 'text' };
const application = applicationWith({
  same: text,
  mine: text,
  theirs: text,
  both: text,
  photos: { type: 'media' },
});
const photo = () => ({
  remoteKey: randomUUID(),
  kind: 'photo',
  mimeType: 'image/jpeg',
  sizeBytes: 1,
});

test("each side's changes and photos are kept, and only a field that both changed needs a pick", () => {
  const [old, myPhoto, theirPhoto] = [photo(), photo(), photo()];
  const base = { same: 'a', mine: 'a', theirs: 'a', both: 'a', photos: [old], removed: 1 };
  const rows = compareSides(application, {
    base,
    mine: { ...base, mine: undefined, both: 'mine', photos: [old, myPhoto] },
    server: { ...base, theirs: 'b', both: 'theirs', photos: [old, theirPhoto] },
  });

  expect(rows.map(({ field }) => field.key)).toEqual([
    'mine',
    'theirs',
    'both',
    'photos',
    'same',
    'removed',
  ]);
  expect(combineSides(rows, {})).toBeNull();
  expect(combineSides(rows, { both: 'mine' })).toStrictEqual({
    same: 'a',
    theirs: 'b',
    both: 'mine',
    photos: [old, theirPhoto, myPhoto],
    removed: 1,
  });
});

test('a photo that one side removed stays removed if the other side left the photos alone', () => {
  const [right, wrong] = [photo(), photo()];
  const base = { theirs: 'a', photos: [right, wrong] };
  const rows = compareSides(application, {
    base,
    mine: { ...base, photos: [right] },
    server: { ...base, theirs: 'b' },
  });
  expect(combineSides(rows, {})).toEqual({ theirs: 'b', photos: [right] });
});
