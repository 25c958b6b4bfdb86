import { getWorkshopDate } from './workshopDate';

const INSTANT = new Date('2027-01-10T12:00:00Z');

test("the date is that of the workshop's time zone", () => {
  expect(getWorkshopDate(INSTANT, 'Pacific/Auckland')).toBe('2027-01-11');
});

test("a time zone that the phone does not know gives the phone's date", () => {
  expect(getWorkshopDate(INSTANT, 'Europe/Unknown')).toBe(
    getWorkshopDate(INSTANT),
  );
});
