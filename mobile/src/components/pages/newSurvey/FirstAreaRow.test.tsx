import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { screen } from '@testing-library/react-native';

import { pressButton, renderSignedInApp } from '../../../../jest/renderApp';

const { content, earlier } = buildSampleHouse();

it('renames the first survey from its project', async () => {
  await renderSignedInApp([content.project, earlier.survey]);
  await pressButton(/Sample Residence/);

  await pressButton(/Area to survey/);
  await pressButton('Basement');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /Area to survey.*Basement/ })).toBeOnTheScreen();
});

it('is hidden once the outline is drawn', async () => {
  await renderSignedInApp([content.project, earlier.survey, earlier.plan]);

  await pressButton(/Sample Residence/);

  await screen.findByRole('button', { name: /^Open survey/ });
  expect(screen.queryByText('Area to survey')).toBeNull();
});
