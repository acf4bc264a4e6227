import { offsetByMetres } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { followFix, placedByHand } from '@/src/application/capture/place';
import { originOfExif } from '@/src/services/photos/exif-origin';

const HERE = { lat: 40.63, lng: 22.95 };
const fix = (eastM: number, accuracyM: number, second: number) => ({
  ...offsetByMetres(HERE, eastM, 0),
  accuracyM,
  takenAt: second * 1000,
});
const at = (second: number, photoSecond?: number) => ({
  now: second * 1000,
  isPicking: false,
  photo:
    photoSecond === undefined
      ? null
      : {
          source: 'camera' as const,
          pickerOpenedAt: 0,
          pickedAt: photoSecond * 1000,
          takenAt: null,
          point: null,
        },
});

test('C1: a fix over 30 s old is not used, and a pin that has aged that much is taken back', () => {
  const place = followFix(null, fix(0, 5, 0), at(30));

  expect(place).toMatchObject({ ...HERE, accuracyM: 5, placedByHand: false });
  expect(followFix(null, fix(0, 5, 0), at(31))).toBeNull();
  expect(followFix(place, fix(0, 5, 0), at(31))).toBeNull();
});

test('the pin follows the user up to the first photo, and then only takes a better fix of that spot', () => {
  const atTheVan = followFix(null, fix(0, 5, 0), at(0));
  const atTheHole = followFix(atTheVan, fix(40, 12, 20), at(20));
  expect(atTheHole?.lng).toBe(fix(40, 0, 0).lng);

  expect(followFix(atTheHole, fix(0, 3, 60), at(60, 21))).toBe(atTheHole);
  expect(followFix(atTheHole, fix(42, 20, 60), at(60, 21))).toBe(atTheHole);
  expect(followFix(atTheHole, null, at(600, 21))).toBe(atTheHole);
  expect(followFix(atTheHole, fix(43, 4, 60), at(60, 21))?.accuracyM).toBe(4);
});

test('a user who walks on with the camera open is pinned where the photo was taken', () => {
  const atTheVan = followFix(null, fix(0, 5, 0), at(0));

  expect(followFix(atTheVan, fix(0, 5, 0), at(90, 90))).toBe(atTheVan);
  expect(followFix(atTheVan, fix(40, 8, 92), at(92, 90))?.lng).toBe(fix(40, 0, 0).lng);
});

test('C3: a pin placed by hand stays put when a better fix arrives', () => {
  const dragged = placedByHand(HERE);

  expect(followFix(dragged, fix(3, 1, 5), at(5))).toBe(dragged);
});

test('C4: a fix at 0,0 is no position', () => {
  expect(followFix(null, { lat: 0, lng: 0, accuracyM: 5, takenAt: 0 }, at(0))).toBeNull();
});

test('a first fix counts for the photo within 30 s of it, and no later', () => {
  expect(followFix(null, fix(0, 5, 40), at(40, 15))).toMatchObject(HERE);
  expect(followFix(null, fix(0, 5, 50), at(50, 15))).toBeNull();
});

test("a photo's position is read as iOS and Android each give it, and nonsense is no position or time", () => {
  const hemispheres = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };
  const point = { lat: -23.5, lng: -46.6 };

  expect(originOfExif({ ...hemispheres, GPSLatitude: 23.5, GPSLongitude: 46.6 }).point).toEqual(
    point,
  );
  expect(originOfExif({ ...hemispheres, GPSLatitude: -23.5, GPSLongitude: -46.6 }).point).toEqual(
    point,
  );
  expect(originOfExif({ DateTimeOriginal: '2026:03:04 05:06:07' }).takenAt).toBe(
    new Date(2026, 2, 4, 5, 6, 7).getTime(),
  );
  for (const tags of [null, { DateTimeOriginal: '0000:00:00 00:00:00', GPSLatitude: NaN }])
    expect(originOfExif(tags)).toEqual({ takenAt: null, point: null });
});
