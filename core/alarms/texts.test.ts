import { expect, test } from 'vitest';
import { LANGUAGES } from '../languages';
import { DEVICE_FAULTS } from './deviceFaults';
import { CODES } from './rules';
import { describeAlarm, describeMessage, toAlarm } from './texts';

const codes = [...Object.values(CODES), ...Object.values(DEVICE_FAULTS).map(({ code }) => code)];
const raised = (nickname, episode) => ({
  id: '1',
  deviceId: 'd',
  nickname,
  kind: 'raised',
  alarm: toAlarm('d', { code: CODES.batteryLow, raisedAt: 0, value: 19.4, ...episode }),
});

test.each(LANGUAGES)('no two alarms read alike or show a placeholder in %s', (language) => {
  const texts = [...codes, 899].map((code) => describeAlarm(language, { code, value: 19 }));
  expect(new Set(texts.map(({ title }) => title)).size).toBe(texts.length);
  for (const { title, advice } of texts) {
    expect(`${title} ${advice}`).not.toMatch(/{{|undefined|\d %/);
  }
});

test('a message gives the reading and what to do', () => {
  expect(describeMessage('en', raised('Camper'))).toEqual({
    severity: 'warning',
    title: 'Camper: Battery low',
    body: 'Charge fell to 19\u00a0%. Switch off what you can.',
  });
});

test('an alarm that is over by the time it is shown does not call for action', () => {
  const { body } = describeMessage('en', raised('Camper', { clearedAt: 1 }));
  expect(body).toBe('This has since cleared.');
});

test('a nickname is never read as a placeholder or a second line', () => {
  const { title } = describeMessage('en', raised('{{title}} $&\r\n<b>'));
  expect(title).toBe('{{title}} $& <b>: Battery low');
});
