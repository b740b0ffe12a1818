import { aTask, aTimer, daily, WEEKDAYS } from '../support/builders';
import { expect, test } from './app';

test('the schedule section explains itself and refuses what cannot start', async ({
  app,
}) => {
  await app.open([aTimer('Run', [600])]);
  await app.edit('Run');
  await app.choose('Once');
  await app.field('Start time').fill('09:00');
  await expect(app.text('Choose a time in the future')).toBeVisible();

  await app.choose('Daily');
  await app.tap('Weekends');
  await app.control('checkbox', 'Saturday').click();
  await app.control('checkbox', 'Sunday').click();
  await app.field('End at').fill('07:00');
  await app.tap('Save');
  await expect(app.text('Choose at least one day')).toBeVisible();
  await expect(app.text('The end must differ from the start')).toBeVisible();

  await app.tap('Weekdays');
  await app.field('End at').fill('06:00');
  await expect(app.text('next day')).toBeVisible();
  await expect(app.all('next-starts')).toHaveText(
    'Next start: Tomorrow 07:00, in 21 h. Then Mon 11 Jan 07:00 and Tue 12 Jan 07:00.',
  );
  await app.tap('Save');
  await expect(app.timers).toContainText('Mon–Fri 07:00');
});

for (const [locale, badge] of [
  ['en-US', 'Sun 7:00 AM'],
  ['de-DE', 'Sun 07:00'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('Sunday is stored as 7', async ({ app, page }) => {
      const timer = aTimer('Run', [600], daily('07:00', { weekdays: [1] }));
      await app.open([timer]);
      await app.edit('Run');
      await app.control('checkbox', 'Sunday').click();
      await app.control('checkbox', 'Monday').click();
      await app.tap('Save');
      await expect(app.timers).toContainText(badge);
      const stored = await page.evaluate(
        key => JSON.parse(localStorage[key]),
        `timer:${timer.id}`,
      );
      expect(stored.data.schedule.weekdays).toEqual([7]);
    });
  });
}

test('Upcoming counts down, skips, undoes and switches off', async ({
  app,
}) => {
  await app.open([aTimer('Run', [600], daily('18:30'))]);
  const row = app.all('upcoming-row');
  await expect(row).toContainText('Today 18:30 · in 8 h 30 min');
  await app.wait(60);
  await expect(row).toContainText('in 8 h 29 min');
  await app.tap('Skip next');
  await expect(row).toContainText(/Tomorrow 18:30.*Skipping Today 18:30/);
  await app.tap('Undo');
  await row.getByRole('switch').click();
  await expect(row).toContainText('OffDaily 18:30');
  await row.getByRole('switch').click();
  await expect(row).toContainText('Today 18:30');
  await expect(app.panelList('Pending').first()).toContainText(
    '18:30:00 daily',
  );
});

test('a refusal flags the schedule and the runs, and allowing clears both', async ({
  app,
}) => {
  await app.open();
  await app.panel.getByLabel('Refuse notifications').check();
  await app.createTimer('Run', [600], () => app.choose('Daily'));
  await expect(app.timers).toContainText("Won't fire: notifications off");
  await app.tap('Open Settings');
  await expect(app.log('Phone settings: permission')).toHaveCount(1);
  await app.start('Run');
  const notices = app.screen
    .getByRole('alert')
    .filter({ hasText: /notifications/i });
  await expect(notices).toHaveText([
    /won't sound in the background/,
    /Won't fire/,
  ]);
  await app.panel.getByLabel('Refuse notifications').uncheck();
  await expect(notices).toHaveCount(0);
  await expect(app.panelList('Pending')).toHaveCount(64);
});

test('each Android hindrance has a hint with the button that fixes it', async ({
  app,
}) => {
  await app.open();
  await app.panel.getByLabel('System').selectOption('android');
  await app.beginTimer('Run');
  await app.choose('Daily');
  for (const [setting, remedy, page] of [
    ['Deny exact alarms', 'Allow exact alarms', 'exactAlarms'],
    ['Block the channels', 'Unblock it', 'channel'],
    ['Restrict the battery', 'Open battery settings', 'battery'],
  ]) {
    await app.panel.getByLabel(setting).check();
    await app.tap(remedy);
    await expect(app.log(`Phone settings: ${page}`)).toHaveCount(1);
  }
});

test('an 18:00 call reminder pressed at 18:40 opens the dialer once and shows its missed entry', async ({
  app,
  page,
}) => {
  await app.open([
    aTimer(
      'Call',
      [{ durationSec: 60, tasks: [aTask()] }],
      daily('18:00', { weekdays: WEEKDAYS }),
    ),
  ]);
  await app.tap('Open Settings');
  await app.tap('Close app');
  await app.wait((8 * 60 + 40) * 60);
  await app.tap('Call Tap to call +1 555 0100');
  await expect(app.all('missed-row')).toContainText('Today 18:00');
  await expect(app.log('Opened')).toHaveText(['Opened tel:+15550100']);
  await page.reload();
  await app.tap('Run now');
  await expect(app.all('interval-remaining')).toHaveText('1:00');
  await expect(app.all('missed-row')).toHaveCount(0);
  await expect(app.log('Opened')).toHaveCount(0);
});
