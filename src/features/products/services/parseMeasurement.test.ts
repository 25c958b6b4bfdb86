import { parseMeasurement } from './parseMeasurement';

test.each([
  ['39.5', 39.5],
  ['39,5', 39.5],
  [' 39 ', 39],
  ['.5', 0.5],
  ['0', 0],
  ['40.1', 40.1],
  ['15.125', 15.125],
  ['0,625', 0.625],
  ['39.500000', 39.5],
  ['15 1/2', 15.5],
  ['15-1/2', 15.5],
  ['15\u00a01\u20442', 15.5],
  ['15½', 15.5],
  ['15 ½', 15.5],
  ['⅝', 0.625],
  ['11/16', 0.6875],
  ['32 3/16', 32.1875],
  ['٣٩٫٥', 39.5],
  ['± 0.6', 0.6],
  ['15½"', 15.5],
  ['15″', 15],
  ['15 in', 15],
])('%j parses as exactly %d', (input, value) => {
  expect(parseMeasurement(input, 'in')).toEqual({ value });
});

test.each([
  [' ', 'empty'],
  ['1,234', 'ambiguousComma'],
  ['151/2', 'improperFraction'],
  ['15 1/3', 'tooPrecise'],
  ['1.23456', 'tooPrecise'],
  ['100001', 'tooLarge'],
  ['39.5 cm', 'wrongUnit'],
  ['1/0', 'malformed'],
  ['-3', 'malformed'],
  ['1e3', 'malformed'],
  ['1.2.3', 'malformed'],
  ['39 5', 'malformed'],
  ['15.5½', 'malformed'],
  ['.', 'malformed'],
])('%j is refused as %s', (input, problem) => {
  expect(parseMeasurement(input, 'in')).toEqual({ problem });
});
