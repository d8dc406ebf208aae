import { screen } from '@testing-library/react-native';

import { buildField, buildTemplate, FakeFormServer } from '../../../../test/formBuilders';
import { pressControl } from '../../../../test/press';
import { renderApp } from '../../../../test/renderApp';

const AREA_FIELD = buildField({ key: 'area', label: 'Area', required: true });
const NOTE_FIELD = buildField({ key: 'note', label: 'Note' });

async function openFieldList() {
  const server = new FakeFormServer([buildTemplate({ fields: [AREA_FIELD, NOTE_FIELD] })]);
  server.member.role = 'admin';
  server.on('PUT /form-templates/:id/draft', ({ body }) => buildTemplate({ draft: body }));
  const { navigate } = await renderApp({ server });
  await navigate('Home', { screen: 'Forms' });
  await pressControl('Options for Display audit');
  await pressControl('Edit');
  return server;
}

async function saveFields(server: FakeFormServer) {
  await pressControl('Save draft');
  await screen.findByText('Draft saved');
  return server.listRequests('PUT /form-templates/:id/draft')[0].body.fields;
}

test('removes a field after a confirmation', async () => {
  const server = await openFieldList();

  await pressControl('Move or remove Note');
  await pressControl('Remove field');
  await pressControl('Remove');

  expect(await saveFields(server)).toEqual([AREA_FIELD]);
});

test('makes a required field optional', async () => {
  const server = await openFieldList();

  await pressControl(/^Area/);
  await pressControl('Required', 'switch');
  await pressControl('Done');

  expect(await saveFields(server)).toEqual([{ ...AREA_FIELD, required: false }, NOTE_FIELD]);
});
