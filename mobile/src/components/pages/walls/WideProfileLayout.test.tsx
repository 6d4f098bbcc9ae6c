import { screen } from '@testing-library/react-native';

import { setWindowSize, TABLET_SIZE } from '../../../../jest/dimensions';
import { openSamplePlan, tapPlan } from '../../../../jest/planCanvas';
import { pressButton, selectTab } from '../../../../jest/renderApp';

beforeEach(async () => {
  setWindowSize(TABLET_SIZE);
  await openSamplePlan();
  await selectTab('Walls');
});

it('offers the profiles of a wall that is tapped beside the open one', async () => {
  await tapPlan(10, 0);

  expect(await screen.findByRole('button', { name: /New plumb profile/ })).toBeOnTheScreen();
});

it('records a station from the side panel', async () => {
  await tapPlan(10, 0);

  for (const name of [/Level profile/, '1', 'Next']) await pressButton(name);

  expect(screen.getByRole('button', { name: /^Station 0.*1\.0$/ })).toBeOnTheScreen();
});
