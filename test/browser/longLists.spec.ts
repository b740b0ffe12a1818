import { aTimer } from '../support/builders';
import { expect, test } from './app';

test('a card scrolled into sight turns on its own second', async ({ app }) => {
  await app.open([aTimer('Tea', [600], { isQuick: true })]);
  for (let count = 0; count < 12; count++) {
    await app.tap('Start Tea');
    await app.wait(0.05);
  }
  const digits = app.all('interval-remaining');
  await app.cards.last().scrollIntoViewIfNeeded();
  await app.wait(1);
  await expect(digits).toHaveText(Array(12).fill('9:59'));

  await app.cards.first().hover();
  await app.wait(0.39);
  await expect(digits.first()).toHaveText('9:59');
  await app.wait(0.02);
  await expect(digits.first()).toHaveText('9:58');
});

test('the editor lists all 200 intervals, and names the limit at one more', async ({
  app,
}) => {
  await app.open([aTimer('Long', Array(200).fill(5))]);
  await app.edit('Long');
  await expect(app.all('interval-row')).toHaveCount(200);
  await app.tap('Add interval');
  await expect(app.text('A timer holds at most 200 intervals')).toBeVisible();
});
