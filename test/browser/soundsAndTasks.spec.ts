import { aTask, aTimer } from '../support/builders';
import { expect, test } from './app';

test('a sound scheme is previewed, saved and heard', async ({ app }) => {
  await app.open([aTimer('T', [30])]);
  await app.edit('T');
  await app.tap('Edit Interval 1');
  await app.tap('Choose sounds');
  await app.tap('Preview Fanfare');
  await app.field('Start sound').selectOption('silent');
  await app.field('End sound').selectOption('gong');
  await app.field('Warning sound').selectOption('chime');
  for (const button of [
    'Increase warning lead time',
    'Increase countdown beeps',
    'Done',
    'Save',
    'Save',
  ]) {
    await app.tap(button);
  }
  await app.start('T');
  await expect(app.panelList('Pending')).toHaveText([
    /10:00:19 +\(chime\)/,
    /10:00:30 +\(gong\)/,
  ]);
  await app.wait(30);
  const heard = ['fanfare', 'gong', 'chime', 'chime', 'beep', 'gong'];
  await expect(app.log('Tone')).toHaveText(
    heard.reverse().map(tone => `Tone: ${tone}`),
  );
});

test('settings persist and take effect', async ({ app, page }) => {
  await app.open([aTimer('T', [600])]);
  await app.start('T');
  await app.cards.click();
  await expect(app.log('Screen').first()).toHaveText('Screen stays on');
  await app.tap('Back');
  await expect(app.log('Screen').first()).toHaveText('Screen may sleep');

  await app.tap('Settings');
  await app.field('Default sound').selectOption('marimba');
  await app.control('switch', 'Keep screen awake').click();
  await app.tap('Allow: Contacts');
  await expect(app.all('permission-row')).toHaveText([
    'NotificationsAllowed',
    'ContactsAllowed',
  ]);
  await app.panel.getByLabel('Refuse contacts').check();
  await app.tap('Open Settings: Contacts');
  await expect(app.log('Phone settings')).toHaveCount(1);

  await page.reload();
  await app.cards.click();
  await app.tap('Back');
  await expect(app.log('Screen stays on')).toHaveCount(0);
  await app.beginTimer('New');
  await app.tap('Add interval');
  await expect(
    app.text('Start: Rise · End: Marimba · Vibration'),
  ).toBeVisible();
});

test('a recipient from contacts is chosen and tidied', async ({ app }) => {
  await app.open([aTimer('T', [30])]);
  await app.edit('T');
  for (const button of [
    'Edit Interval 1',
    'Add task',
    'Choose from contacts',
    'Running club',
  ]) {
    await app.tap(button);
  }
  await expect(app.dialog).toContainText('Running club has no phone number');
  for (const button of [
    'OK',
    'Choose from contacts',
    'Photo lab',
    'shop · +44 20 7946 0000',
  ]) {
    await app.tap(button);
  }
  await expect(app.field('Recipient')).toHaveValue('+44 20 7946 0000');
  await app.panel.getByLabel('Refuse contacts').check();
  await app.tap('Choose from contacts');
  await expect(app.dialog).toContainText('Contacts access is off');
});

test('a task that no app can open waits on Running', async ({ app }) => {
  await app.open([
    aTimer('T', [
      { durationSec: 5, tasks: [aTask({ type: 'sms', body: 'A&B' })] },
    ]),
  ]);
  await app.panel.getByLabel('Remove dialer').check();
  await app.start('T');
  await app.wait(5);
  await expect(app.text('No app on this phone can send texts')).toBeVisible();
  await app.panel.getByLabel('Remove dialer').uncheck();
  await app.text('Tap to send a text to +1 555 0100').click();
  await expect(app.log('Opened')).toHaveText([
    'Opened sms:+15550100?body=A%26B',
  ]);
  await expect(app.all('due-task')).toHaveCount(0);
});

test('a film preset runs bath by bath without joining the Library', async ({
  app,
}) => {
  await app.open();
  await app.tab('Presets');
  await app.field('Search presets').fill('hp5 d76 1:1');
  await app.all('preset-row').click();
  await app.tap('Run');
  for (const [bath, seconds] of [
    ['Stop bath', 660],
    ['Fix', 30],
    ['Wash', 300],
  ]) {
    await app.page.clock.fastForward(seconds * 1000);
    await expect(app.cards).toContainText(`Next: ${bath}`);
    await app.tap('Tap to continue');
  }
  await app.page.reload();
  await expect(app.all('interval-remaining')).toHaveText('10:00');
  await app.tab('Timers');
  await expect(app.text('0 timers')).toBeVisible();
});
