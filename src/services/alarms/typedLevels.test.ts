import { expect, test } from 'vitest';
import { readLevels } from './typedLevels';

test.each(['30', ' 30 ', '30 %', '30,0'])('reads %j as 30', (lowPct) => {
  expect(readLevels({ lowPct, criticalPct: '10' }).levels).toEqual({ lowPct: 30, criticalPct: 10 });
});

test.each([
  ['', '10', { lowPct: 'whole' }],
  ['20,5', 'ten', { lowPct: 'whole', criticalPct: 'whole' }],
  ['91', '4', { lowPct: 'range', criticalPct: 'range' }],
  ['20', '20', { criticalPct: 'order' }],
])('names what is wrong with %j and %j', (lowPct, criticalPct, problems) => {
  expect(readLevels({ lowPct, criticalPct })).toEqual({ problems });
});
