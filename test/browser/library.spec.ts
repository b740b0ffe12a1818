import { aTimer } from '../support/builders';
import { expect, test } from './app';

test('search, duplicate and delete from the menu', async ({ app }) => {
  await app.open([aTimer('Crème brûlée', [60]), aTimer('Rice', [600])]);
  await app.tab('Timers');
  await app.field('Search timers').fill('CREME');
  await expect(app.timers).toHaveText([/Crème/]);
  await app.tap('More for Crème brûlée');
  await app.tap('Duplicate');
  await expect(app.timers).toHaveCount(3);
  await app.tap('More for Crème brûlée (copy)');
  await app.tap('Delete');
  await expect(app.dialog).toContainText('Delete “Crème brûlée (copy)”?');
  await app.tap('Delete');
  await expect(app.timers).toHaveCount(2);
});

test('a swipe asks before deleting, and deleting stops the runs', async ({
  app,
}) => {
  await app.open([aTimer('Rice', [600])]);
  await app.start('Rice');
  await app.tab('Timers');
  await app.drag(app.timers, -120, 0);
  await app.tap('Cancel');
  await app.drag(app.timers, -120, 0);
  await app.tap('Delete');
  await expect(app.timers).toHaveCount(0);
  await app.tab('Running');
  await expect(app.cards).toContainText('Stopped');
});

test('intervals are dragged, moved, duplicated and deleted', async ({
  app,
}) => {
  await app.open([
    aTimer(
      'T',
      ['A', 'B', 'C'].map(name => ({ name, durationSec: 5 })),
    ),
  ]);
  await app.edit('T');
  const order = names =>
    expect(app.all('interval-row')).toHaveText(
      [...names].map(name => `${name}0:05`),
    );
  await app.drag(app.all('drag-handle').first(), 0, 125);
  await order('BCA');
  for (const [name, choice, result] of [
    ['A', 'Move up', 'BAC'],
    ['B', 'Duplicate', 'BBAC'],
    ['C', 'Delete', 'BBA'],
  ]) {
    await app.tap(`More for ${name}`);
    await app.tap(choice);
    await order(result);
  }
  await app.tap('Save');
  await app.page.reload();
  await app.edit('T');
  await order('BBA');
});

test('errors are inline, and leaving with edits asks first', async ({
  app,
}) => {
  await app.open();
  await app.beginTimer(' ');
  await app.field('Repeat count').fill('100');
  await app.tap('Save');
  for (const error of [
    'Enter a name',
    'Add at least one interval',
    'Enter a number from 1 to 99',
  ]) {
    await expect(app.text(error)).toBeVisible();
  }
  await app.addInterval(0);
  await expect(app.text('Set a duration of at least 1 second')).toBeVisible();
  for (const button of ['Back', 'Back', 'Keep editing']) {
    await app.tap(button);
  }
  await expect(app.field('Repeat count')).toHaveValue('100');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.text('0 timers')).toBeVisible();
});

test('a failed write shows an error and keeps the edit', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => {
    window.realSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new Error('Full');
    };
  });
  await app.createTimer('Kept', [5]);
  await expect(app.screen.getByRole('alert')).toContainText("Couldn't save");
  await page.evaluate(() => {
    Storage.prototype.setItem = window.realSetItem;
  });
  await app.tap('Save');
  await expect(app.timers).toHaveText(['Kept1 interval · 0:05']);
});

test('the 21st start is refused', async ({ app }) => {
  await app.open([aTimer('Tea', [600], { isQuick: true, repeatCount: 8 })]);
  for (let count = 0; count < 21; count++) {
    await app.tap('Start Tea');
  }
  await expect(app.text('Too many running timers')).toBeVisible();
  await expect(app.cards.filter({ hasText: 'Round 1/8' })).toHaveCount(20);
});

test('an oversized file, a photo, foreign JSON and a cancelled picker change nothing', async ({
  app,
  page,
}) => {
  await app.open([aTimer('Rice', [600])]);
  for (const [file, cause] of [
    [Buffer.alloc(3_000_000, ' '), '1 MB'],
    [await page.screenshot(), 'photo'],
    [Buffer.from('{"name":"x"}'), '"format"'],
  ]) {
    await app.importFile(file);
    await expect(app.dialog).toContainText(
      new RegExp(`^Not a valid timer file.*${cause}`),
    );
    await app.tap('OK');
  }
  const chooser = page.waitForEvent('filechooser');
  await app.tap('Import');
  await (await chooser).element().dispatchEvent('cancel');
  await expect(app.dialog).toHaveCount(0);
  await expect(app.timers).toHaveText([/Rice/]);
});

test('without a mail account, Share says so and offers the share sheet', async ({
  app,
}) => {
  await app.open([aTimer('../a/b', [600])]);
  await app.panel.getByLabel('Remove the mail account').check();
  await app.edit('../a/b');
  await app.tap('Share');
  await expect(app.text('No mail account set up')).toBeVisible();
  await expect(app.log('Share sheet')).toHaveText(
    'Share sheet: a-b.itimer.json',
  );
});
