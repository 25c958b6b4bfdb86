import { findCommentProblem } from './decisions';

test.each([
  ['rejected', '', 'tooShort'],
  ['rejected', '  hem  ', 'tooShort'],
  ['rejected', '🧵🧵🧵', 'tooShort'],
  ['rejected', 'Stain', null],
  ['rejected', '🧵'.repeat(500), null],
  ['rejected', 'x'.repeat(501), 'tooLong'],
  ['approved', '', null],
  ['approved', 'x'.repeat(501), 'tooLong'],
])(
  'a %s form with comment %# has the expected problem',
  (decision, comment, expected) => {
    expect(findCommentProblem(decision, comment)).toBe(expected);
  },
);
