import { screen } from '@testing-library/react-native';

import { buildLocation } from '../../../test/builders';
import { renderAdminApp } from '../../../test/orgBuilders';

test('an empty list offers its create action once, with a visible label', async () => {
  const app = await renderAdminApp();

  await app.navigate('Locations');

  await screen.findByText('No locations yet');
  expect(screen.getByRole('button', { name: 'Add location' })).toHaveTextContent('Add location');
});

test('the floating button appears with the first row', async () => {
  const app = await renderAdminApp();
  await app.navigate('Locations');
  await screen.findByText('No locations yet');

  await app.emitEvent('location.updated', buildLocation());

  await screen.findByText('Downtown');
  expect(screen.getByRole('button', { name: 'Add location' })).not.toHaveTextContent('Add location');
});
