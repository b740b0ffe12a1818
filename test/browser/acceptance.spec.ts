import { aTask, aTimer } from '../support/builders';
import { App, expect, test } from './app';

test('1: create a timer', async ({ app }) => {
  await app.open();
  await expect(app.text('No timers running')).toBeVisible();
  await app.tap('Open Library');
  await expect(
    app.text('Create your first timer or copy a preset'),
  ).toBeVisible();
  await app.createTimer('Test', [5, 3]);
  await expect(app.timers).toHaveText(['Test2 intervals · 0:08']);
});

test('2: concurrent runs, which a reload leaves where they were', async ({
  app,
  page,
}) => {
  await app.open([aTimer('Eggs', [60]), aTimer('Rice', [20, 100])]);
  await app.start('Eggs');
  await app.wait(5);
  await app.start('Rice');
  await app.wait(3);
  await expect(app.all('interval-remaining')).toHaveText(['0:52', '0:17']);

  await app.tap('Close app');
  await app.wait(30);
  await page.reload();
  await expect(app.all('interval-remaining')).toHaveText(['0:22', '1:27']);
});

test('3: interval advance', async ({ app }) => {
  await app.open([aTimer('Test', [5, 3])]);
  await app.start('Test');
  await expect(app.cards).toHaveCSS('border-left-color', 'rgb(59, 130, 246)');
  await app.wait(4.9);
  await expect(app.log('Tone: bell')).toHaveCount(0);
  await app.wait(0.1);
  await expect(app.log('Tone: bell')).toHaveCount(1);
  await expect(app.cards).toContainText('Interval 2');
  await expect(app.cards).toHaveCSS('border-left-color', 'rgb(234, 88, 12)');

  await app.wait(12.9);
  await expect(app.cards).toContainText('Finished');
  await app.wait(0.1);
  await expect(app.cards).toHaveCount(0);
});

test('4: pause and resume', async ({ app }) => {
  await app.open([aTimer('Test', [40])]);
  await app.start('Test');
  await app.wait(10);
  await app.tap('Pause');
  await app.wait(10);
  await app.tap('Resume');
  await expect(app.all('interval-remaining')).toHaveText('0:30');
  await app.wait(1);
  await expect(app.all('interval-remaining')).toHaveText('0:29');
});

for (const system of ['iOS', 'Android']) {
  test(`5: background alert on ${system}`, async ({ app }) => {
    await app.open([
      aTimer('Tea', [{ durationSec: 20, sound: { endTone: 'gong' } }]),
    ]);
    await app.panel.getByLabel('System').selectOption({ label: system });
    await app.start('Tea');
    await app.tap('Lock phone');
    await app.wait(19.9);
    await expect(app.panelList('Delivered')).toHaveCount(0);
    await app.wait(0.1);
    await expect(app.panelList('Delivered')).toHaveText([
      /10:00:20 \(gong\)Tea: Finished/,
    ]);
    await app.tap('Reopen app');
    await expect(app.cards).toContainText('Finished');
    await expect(app.log('Tone: gong')).toHaveCount(1);
  });

  test(`9: daily schedule on ${system}`, async ({ app }) => {
    await app.open();
    await app.panel.getByLabel('System').selectOption({ label: system });
    await app.createTimer('Stretch', [600], async () => {
      await app.choose('Daily');
      await app.field('Start time').fill('10:02');
    });
    await expect(app.timers).toContainText('Daily 10:02');
    await app.tap('Close app');
    await app.wait(120);
    await expect(app.panelList('Delivered')).toHaveText([
      /10:02:00.*Stretch: Started/,
    ]);
    await app.wait(45);
    await app.tap('Press');
    await expect(app.text('Started 10:02')).toBeVisible();
    await expect(app.all('run-detail')).toContainText('9:15');
    await app.tap('Back');
    await expect(app.cards).toHaveCount(1);
  });
}

test('6: wait for tap', async ({ app }) => {
  await app.open();
  await app.beginTimer('Test');
  await app.addInterval(5, () =>
    app.control('switch', 'Wait for tap before next interval').click(),
  );
  await app.addInterval(20);
  await app.tap('Save');
  await app.start('Test');
  await app.wait(300);
  await expect(app.cards).toContainText('Interval 1');
  await app.tap('Tap to continue');
  await expect(app.all('interval-remaining')).toHaveText('0:20');
});

test('7: call task', async ({ app }) => {
  await app.open();
  await app.beginTimer('Call');
  await app.addInterval(5, async () => {
    await app.tap('Add task');
    await app.choose('At interval end');
    await app.field('Recipient').fill('+1 555 0100');
    await app.tap('Save');
  });
  await app.tap('Save');
  await app.start('Call');
  await app.cards.click();
  await expect(
    app.text('Call +1 555 0100 at the end of Interval 1'),
  ).toBeVisible();
  await expect(app.log('Opened')).toHaveCount(0);
  await app.wait(5);
  await expect(app.log('Opened')).toHaveText(['Opened tel:+15550100']);
});

test('8: invalid recipient', async ({ app }) => {
  await app.open();
  await app.beginTimer('Mail');
  await app.tap('Add interval');
  await app.tap('Add task');
  await app.choose('Email');
  await app.field('Recipient').fill('abc');
  await expect(app.text('Enter a valid email')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.field('Recipient').fill('abc@example.com');
  await expect(app.button('Save')).toBeEnabled();
});

test('10: presets', async ({ app }) => {
  await app.open();
  await app.tab('Presets');
  await app.choose('Film development');
  await app.field('Search presets').fill('ISO 400');
  const rows = app.all('preset-row');
  await expect(rows.filter({ hasNotText: 'ISO 400' })).toHaveCount(0);
  await rows.filter({ hasText: /APX 400.*Rodinal/ }).click();
  await expect(app.text('11:30')).toBeVisible();
  await app.tap('Copy to my timers');
  await app.tap('Edit AgfaPhoto APX 400 · Rodinal 1+25 · ISO 400');
  await app.field('Timer name').fill('My APX');
  await app.tap('Save');
  await expect(app.timers).toHaveText(['My APX4 intervals · 27:00']);
});

test('11: share, and import in another browser profile', async ({
  app,
  page,
  browser,
}) => {
  const intervals = [
    { name: 'Boil', durationSec: 390, waitForTap: true },
    { name: 'Cool', durationSec: 60, tasks: [aTask()] },
  ];
  await app.open([aTimer('Eggs', intervals, { repeatCount: 2 })]);
  await app.edit('Eggs');
  const downloading = page.waitForEvent('download');
  await app.tap('Share');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Eggs.itimer.json');
  await expect(app.log('Mail composer')).toContainText('1. Boil, 6:30');

  const profile = await browser.newContext();
  const other = new App(await profile.newPage());
  await other.open();
  await other.importFile(await download.path());
  await expect(other.screen.getByRole('listitem')).toHaveText([
    'BoilWaits for a tap6:30',
    'CoolCall +1 555 0100 at the end1:00',
  ]);
  await other.tap('Accept');
  await expect(other.timers).toHaveText(['Eggs2 intervals × 2 · 15:00']);
  await profile.close();
});

test('12: quick button', async ({ app }) => {
  await app.open();
  await app.createTimer('Tea', [180], () =>
    app.control('switch', 'Quick button').click(),
  );
  await app.tab('Running');
  await app.tap('Start Tea');
  await expect(app.all('interval-remaining')).toHaveText('3:00');
});
