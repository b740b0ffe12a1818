import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import * as figures from '../../src/components/Run/Figures';
import * as palette from '../../src/hooks/usePalette';
import { aTimer } from '../support/builders';
import { World } from '../support/World';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let world;
beforeEach(async () => {
  world = await World.open();
  for (const name of ['A', 'B', 'C']) {
    await world.start(aTimer(name, [60, 30]));
    await world.wait(0.2);
  }
  render(<App runtime={world.runtime} />);
  await act(() => world.wait(0));
});
afterEach(() => jest.restoreAllMocks());

const textOf = node => node.children?.map(textOf).join('') ?? node;
const digits = () => screen.getAllByTestId('interval-remaining').map(textOf);

test('a passing second re-renders only digits and progress', async () => {
  // Every screen, card, label and button reads the palette when it renders.
  const otherRenders = jest.spyOn(palette, 'usePalette');
  const progressRenders = jest.spyOn(figures, 'ProgressFill');

  await act(() => world.wait(1));
  expect(digits()).toEqual(['0:59', '0:59', '0:59']);
  expect(progressRenders).toHaveBeenCalledTimes(3);
  expect(otherRenders).not.toHaveBeenCalled();

  await act(() => world.wait(60));
  expect(otherRenders).toHaveBeenCalled();
});

test('digits change on the second of their own run', async () => {
  await act(() => world.wait(0.399));
  expect(digits()).toEqual(['1:00', '1:00', '1:00']);
  await act(() => world.wait(0.001));
  expect(digits()).toEqual(['0:59', '1:00', '1:00']);
});

test('nothing wakes once every run is paused', async () => {
  screen.getAllByLabelText('Pause').forEach(button => fireEvent.press(button));
  await act(() => world.wait(0));
  expect(screen.getAllByText('Paused')).toHaveLength(3);
  expect(world.clock.timeouts).toEqual([]);
});

test('digits rest while the phone is locked, and are right on return', async () => {
  await act(() => world.lock().then(() => world.wait(20)));
  expect(digits()[0]).toBe('1:00');
  await act(() => world.open());
  expect(digits()[0]).toBe('0:40');
});
