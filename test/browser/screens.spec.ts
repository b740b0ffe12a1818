import AxeBuilder from '@axe-core/playwright';
import { aTask, aTimer, daily, WEEKDAYS } from '../support/builders';
import { expect, START, test } from './app';

// Visits every screen. Set SCREENSHOTS to a folder to keep a picture of each.

const LONG = 'Wholemeal sourdough with an overnight rise and a long bake!!';
const UNBROKEN = 'W'.repeat(40);

const timers = () => [
  aTimer(
    'Call home',
    [{ durationSec: 60, tasks: [aTask()] }],
    daily('07:00', { weekdays: WEEKDAYS }),
  ),
  aTimer(
    LONG,
    [
      {
        name: UNBROKEN,
        durationSec: 86_399,
        tasks: [
          aTask({ type: 'email', recipient: `${'m'.repeat(50)}@example.com` }),
        ],
      },
      { name: 'Bake', durationSec: 2400, waitForTap: true },
    ],
    {
      repeatCount: 99,
      isQuick: true,
      color: '#D97706',
      ...daily('22:00', { weekdays: [1, 5, 7], endTime: '06:00' }),
    },
  ),
  aTimer('Tea', [{ name: 'Steep', durationSec: 5, waitForTap: true }, 90], {
    isQuick: true,
    color: '#16A34A',
  }),
];

const FILE = JSON.stringify({
  format: 'interval-timer',
  version: 1,
  timer: { name: LONG },
  intervals: [
    {
      name: UNBROKEN,
      durationSec: 0,
      tasks: [{ type: 'sms', recipient: '(555) 010-0100' }],
    },
    { durationSec: 90 },
  ],
});

const tourEditors = async (app, inspect) => {
  await app.edit(LONG);
  await inspect('timer-editor');
  await app.all('next-starts').scrollIntoViewIfNeeded();
  await inspect('schedule');
  await app.choose('Once');
  await app.field('Start date').fill('2027-01-01');
  await inspect('schedule-once');
  await app.tap(`Edit ${UNBROKEN}`);
  await inspect('interval-editor');
  await app.tap('Choose sounds');
  await inspect('sounds');
  await app.tap('Done');
  await app.tap('Add task');
  await app.choose('Email');
  await app.field('Recipient').fill('abc');
  await inspect('task-editor');
  await app.tap('Back');
  await inspect('dialog');
  for (const button of ['Discard', 'Back', 'Back', 'Discard']) {
    await app.tap(button);
  }
};

const tourRuns = async (app, inspect) => {
  await app.start('Tea', ...Array(19).fill(LONG));
  await app.page.clock.fastForward('06:00:00');
  await inspect('running');
  await app.tap('Start Tea');
  await app.cards.last().scrollIntoViewIfNeeded();
  await inspect('running-full');
  await app.cards.last().click();
  await inspect('run-detail');
  await app.tap('Back');
};

for (const colorScheme of ['light', 'dark']) {
  for (const viewport of [
    { width: 320, height: 640 },
    { width: 390, height: 844 },
  ]) {
    test.describe(`${colorScheme}, ${viewport.width} wide`, () => {
      test.use({ colorScheme, viewport });

      test('no screen has a serious accessibility fault', async ({
        app,
        page,
      }) => {
        test.slow();
        const faults = [];
        let count = 0;
        const inspect = async name => {
          const { violations } = await new AxeBuilder({ page }).analyze();
          for (const { id, impact, nodes } of violations) {
            if (impact === 'serious' || impact === 'critical') {
              faults.push(`${name}: ${id}: ${nodes[0].html.slice(0, 160)}`);
            }
          }
          if (process.env.SCREENSHOTS) {
            const file = `${colorScheme}-${viewport.width}-${String(++count).padStart(2, '0')}-${name}.png`;
            await page.screenshot({
              path: `${process.env.SCREENSHOTS}/${file}`,
            });
          }
        };

        await app.open(timers(), START - 2 * 86_400_000);
        await page.clock.resume();
        await inspect('idle');
        await app.button('Skip next').first().click();
        await app.all('upcoming-row').last().scrollIntoViewIfNeeded();
        await inspect('upcoming');
        await app.tap('Settings');
        await inspect('settings');
        await app.tap('Back');
        await app.tab('Timers');
        await inspect('library');
        await tourEditors(app, inspect);
        await app.importFile(Buffer.from(FILE));
        await inspect('import-preview');
        await app.tap('Cancel');
        await tourRuns(app, inspect);
        await app.tab('Presets');
        await inspect('presets');
        await app.field('Search presets').fill('hp5 d76 1:1');
        await app.all('preset-row').click();
        await inspect('preset-detail');
        expect(faults).toEqual([]);
      });
    });
  }
}
