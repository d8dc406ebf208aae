import { buildLocation } from '../../../test/builders';
import { buildGalleryItem } from '../../../test/galleryBuilders';
import { buildOverviewRows, formatAge, getFreshness } from './overviewRows';

const NOW = new Date(2027, 0, 20, 12).getTime();
const HOUR_MS = 3_600_000;
const getTimestamp = (ageInHours: number) => new Date(NOW - ageInHours * HOUR_MS).toISOString();

test.each([
  ['newest', ['Riverside', 'Airport', 'Fair']],
  ['oldest', ['Fair', 'Airport', 'Riverside']],
  ['name', ['Airport', 'Fair', 'Riverside']],
] as const)('sorts by %s', (sort, expectedNames) => {
  const locations = ['Riverside', 'Fair', 'Airport'].map((name) => buildLocation({ id: name, name }));
  const images = [
    buildGalleryItem({ locationId: 'Riverside', createdAt: getTimestamp(1) }),
    buildGalleryItem({ locationId: 'Airport', createdAt: getTimestamp(50) }),
  ];

  expect(buildOverviewRows(locations, images, sort).map((row) => row.location.name)).toEqual(expectedNames);
});

test.each([
  [1, 'today'],
  [7 * 24 - 1, 'recent'],
  [7 * 24, 'stale'],
])('a photo that is %d hours old is %s', (ageInHours, expectedFreshness) => {
  const row = { location: buildLocation(), image: buildGalleryItem({ createdAt: getTimestamp(ageInHours) }) };

  expect(getFreshness(row, NOW)).toBe(expectedFreshness);
});

test.each([
  [-0.1, 'Just now'],
  [0.5, '30 min ago'],
  [1, '1 hour ago'],
  [13, 'Yesterday'],
  [9 * 24, '9 days ago'],
])('an age of %d hours reads "%s"', (ageInHours, expectedText) => {
  expect(formatAge(getTimestamp(ageInHours), NOW)).toBe(expectedText);
});
