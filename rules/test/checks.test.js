import { findProblems, listCheck, numberCheck, objectCheck, textCheck } from '../src/checks.js';

test('every problem in a list is named by its path, and the list carries the first', () => {
  const line = objectCheck('A line', {
    name: textCheck('Name', { max: 5 }),
    quantity: numberCheck('Quantity', { min: 1, max: 9 }),
  });
  const lines = [{ name: 'Lamp', quantity: 1 }, 'Sofa', { quantity: 0 }];
  expect(findProblems({ lines: listCheck('Lines', line, { max: 9 }) }, { lines })).toEqual({
    lines: { code: 'invalid', message: 'A line must be an object' },
    'lines.1': { code: 'invalid', message: 'A line must be an object' },
    'lines.2.name': { code: 'required', message: 'Name is required' },
    'lines.2.quantity': { code: 'too_small', message: 'Quantity must be at least 1' },
  });
});
