import { findTask, nextTask } from '../../src/core/tasks/dueTasks';
import {
  isValidRecipient,
  tidyRecipient,
} from '../../src/core/tasks/recipients';
import { taskLink } from '../../src/core/tasks/taskLink';
import { openDueTask } from '../../src/redux/thunks/tasks';
import { aTask, aTimer, daily } from '../support/builders';
import { PLATFORMS, World } from '../support/World';

describe.each(PLATFORMS)('on %s', platform => {
  let world;
  beforeEach(async () => {
    world = await World.open({ platform });
  });
  const waiting = () =>
    world.ledger.dueTasks.map(
      ({ timer, taskId }) => findTask(timer, taskId).recipient,
    );
  const withTasks = (...tasks) => [
    { durationSec: 60, tasks: tasks.map(aTask) },
  ];

  test('in the foreground the first due task opens and the others wait until tapped', async () => {
    await world.start(
      aTimer(
        'T',
        withTasks({ recipient: '111' }, { type: 'sms', recipient: '222' }),
      ),
    );
    await world.wait(600);
    expect([world.links, waiting()]).toEqual([['tel:111'], ['222']]);
    await world.act(openDueTask(world.ledger.dueTasks[0]));
    expect([world.links, waiting()]).toEqual([['tel:111', 'sms:222'], []]);
  });

  test('in the background it notifies and waits, and a press opens it once after the run has gone', async () => {
    await world.start(aTimer('T', withTasks({})));
    await world.reopenAt('2027-01-07T11:00Z');
    expect(world.rings.map(({ alert }) => alert.body)).toEqual([
      'Tap to call +1 555 0100',
    ]);
    expect([world.links, waiting(), world.ledger.runs]).toEqual([
      [],
      ['+1 555 0100'],
      [],
    ]);
    await world.press(world.rings[0]);
    await world.press(world.rings[0]);
    expect([world.links, waiting()]).toEqual([['tel:+15550100'], []]);
  });

  test.each(['start', 'end'])(
    'a daily 18:00 call at the %s, pressed at 18:40, opens the dialer once a day',
    async trigger => {
      await world.save(aTimer('Call', withTasks({ trigger }), daily('18:00')));
      for (const day of [1, 2]) {
        await world.close();
        await world.waitUntil(`2027-01-0${6 + day}T18:40Z`);
        const notification = world.rings.findLast(
          ({ alert }) => alert.body === 'Tap to call +1 555 0100',
        );
        await world.press(notification);
        await world.close();
        await world.press(notification);
        expect(world.links).toEqual(Array(day).fill('tel:+15550100'));
        expect(world.ledger.missed.map(({ taskIds }) => taskIds)).toEqual(
          Array(day).fill([]),
        );
        expect(waiting()).toEqual([]);
      }
    },
  );

  test('a missed entry offers only the tasks that its run reached', async () => {
    const intervals = [
      ...withTasks({}),
      { durationSec: 3600, tasks: [aTask()] },
    ];
    const timer = await world.save(
      aTimer('T', intervals, daily('11:00', { endTime: '11:30' })),
    );
    await world.reopenAt('2027-01-07T15:00Z');
    expect(world.ledger.missed[0].taskIds).toEqual([
      timer.intervals[0].tasks[0].id,
    ]);
    expect([world.links, waiting()]).toEqual([[], []]);
  });

  test('if no app opens the link, the user is told and the task stays', async () => {
    world.canOpenLinks = false;
    await world.start(aTimer('T', withTasks({ trigger: 'start' })));
    expect(world.state.shell.toast.text).toBe(
      'No app on this phone can make calls',
    );
    expect(waiting()).toEqual(['+1 555 0100']);
  });

  test('the next task may be in the next round, but not past the last', async () => {
    await world.start(
      aTimer('T', withTasks({ trigger: 'start' }), { repeatCount: 2 }),
    );
    expect(nextTask(world.run).task.round).toBe(2);
    await world.wait(60);
    expect(nextTask(world.run)).toBeNull();
  });
});

describe('links', () => {
  const awkward = 'a&cc=x@example.com?b#c 100% + 1\nnext\r\nline 🎞️';

  test('a subject and body arrive intact and add no field', () => {
    const url = new URL(
      taskLink(
        aTask({
          type: 'email',
          recipient: 'a?b&c@example.com',
          subject: awkward,
          body: awkward,
        }),
        '?',
      ),
    );
    expect([...url.searchParams]).toEqual([
      ['subject', awkward],
      ['body', awkward],
    ]);
    expect([decodeURIComponent(url.pathname), url.hash]).toEqual([
      'a?b&c@example.com',
      '',
    ]);
  });

  test.each(['?', '&'])('a text follows its number after %s', separator => {
    const link = taskLink(
      aTask({ type: 'sms', recipient: '+1 555-0100', body: awkward }),
      separator,
    );
    expect(link.split(/([?&#])/).map(decodeURIComponent)).toEqual([
      'sms:+15550100',
      separator,
      `body=${awkward}`,
    ]);
  });

  test('half an emoji does not stop the link', () => {
    expect(taskLink(aTask({ type: 'sms', body: '\ud83c' }), '?')).toBe(
      'sms:+15550100?body=%EF%BF%BD',
    );
  });
});

test.each([
  ['call', '+1 555 0100', true],
  ['call', '112', true],
  ['call', '12', false],
  ['call', '+ -', false],
  ['call', '1'.repeat(21), false],
  ['sms', '(555) 0100', false],
  ['email', "o'neil+tag@mail.example.com", true],
  ['email', 'abc', false],
  ['email', 'a@b', false],
  ['email', 'a@example.com,b@example.com', false],
])('a %s recipient %j is valid: %s', (type, recipient, isValid) => {
  expect(isValidRecipient(type, recipient)).toBe(isValid);
});

test.each([
  ['(555) 010-0100', '555 010-0100'],
  ['+44 (0)20 7946 0000', '+44 20 7946 0000'],
  ['\u202a+1\u00a0555\u20110100\u202c', '+1 555-0100'],
  ['555.010.0100', '555 010 0100'],
])('%j from contacts becomes %j', (raw, tidy) => {
  expect(tidyRecipient('call', raw)).toBe(tidy);
});
