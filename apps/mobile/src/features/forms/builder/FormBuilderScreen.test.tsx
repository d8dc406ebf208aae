import { fireEvent, screen } from '@testing-library/react-native';

import { ErrorResponse } from '../../../../test/fakes/server';
import { buildField, buildTemplate, FakeFormServer } from '../../../../test/formBuilders';
import { renderApp } from '../../../../test/renderApp';
import { getDropIndex } from './reorder';

const FIELDS = [buildField({ key: 'area', label: 'Area' }), buildField({ key: 'note', label: 'Note' })];

async function openBuilder(params = { templateId: 'template-1' }, fields = FIELDS) {
  const server = new FakeFormServer([buildTemplate({ fields })]);
  server.member.role = 'admin';
  server.on('POST /form-templates', ({ body }) => buildTemplate({ ...body, status: 'draft' }));
  server.on('PUT /form-templates/:id/draft', ({ body }) => buildTemplate({ draft: body }));
  const app = await renderApp({ server });
  await app.navigate('Home', { screen: 'Forms' });
  await screen.findByText('Display audit');
  await app.navigate('FormBuilder', params);
  return app;
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('reorders fields with buttons', async () => {
  const { server } = await openBuilder();

  await pressButton('Move or remove Note');
  await pressButton('Move up');
  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect(server.listRequests('PUT /form-templates/:id/draft')[0].body.fields).toEqual([FIELDS[1], FIELDS[0]]);
});

test('refuses to publish a choice without options, beside the field', async () => {
  const { server } = await openBuilder(undefined, [buildField({ type: 'choice', label: 'Size' })]);

  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: /^Size/ })).toHaveTextContent(/Add at least one option/);
  expect(server.listRequests('PUT /form-templates/:id/draft')).toEqual([]);
});

test('starts a new form from the fields of another', async () => {
  const { server } = await openBuilder({ templateId: 'template-2', sourceId: 'template-1' });

  await fireEvent.changeText(screen.getByLabelText('Form name'), 'Window audit');
  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect(server.listRequests('POST /form-templates')[0].body).toEqual({
    id: 'template-2',
    name: 'Window audit',
    fields: FIELDS,
    approverRole: 'manager',
  });
});

test('lists a new form that was left without saving', async () => {
  await openBuilder({ templateId: 'template-2' });
  await fireEvent.changeText(screen.getByLabelText('Form name'), 'Window audit');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Window audit/ })).toHaveTextContent(
    /Unsaved changes on this phone/,
  );
});

describe('when another admin saved the form first', () => {
  const SAVE_ROUTE = 'PUT /form-templates/:id/draft';
  const THEIR_DRAFT = { name: 'Their audit', fields: [buildField({ label: 'Their field' })], approverRole: 'admin' };

  async function saveOutdatedEdit() {
    const { server } = await openBuilder();
    await fireEvent.changeText(screen.getByLabelText('Form name'), 'My audit');
    server.templates = [buildTemplate({ revision: 2, draft: THEIR_DRAFT })];
    server.on(SAVE_ROUTE, ({ query, body }) =>
      query.revision === '2' ? buildTemplate({ revision: 3, draft: body }) : new ErrorResponse(409, 'template_changed'),
    );
    await pressButton('Save draft');
    await screen.findByText(/^Someone changed this form/);
    return server;
  }

  test('keeps the edits', async () => {
    await saveOutdatedEdit();

    expect(screen.getByLabelText('Form name')).toHaveDisplayValue('My audit');
  });

  test('previews their version', async () => {
    await saveOutdatedEdit();

    await fireEvent.press(screen.getByText('Theirs'));

    expect(await screen.findByLabelText('Their field')).toBeVisible();
  });

  test('saves the edits after "Keep mine"', async () => {
    const server = await saveOutdatedEdit();

    await pressButton(/Choose$/);
    await pressButton(/^Keep mine/);
    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(server.listRequests(SAVE_ROUTE).at(-1).body.name).toBe('My audit');
  });

  test('continues from their version after "Use theirs"', async () => {
    await saveOutdatedEdit();

    await pressButton(/Choose$/);
    await pressButton(/^Use theirs/);
    await pressButton('Discard');

    expect(await screen.findByDisplayValue('Their audit')).toBeVisible();
  });
});

test('a save whose publication failed is not reported as a conflict', async () => {
  const { server, emitEvent } = await openBuilder();
  server.on('PUT /form-templates/:id/draft', ({ body }) => buildTemplate({ revision: 2, draft: body }));
  server.on('POST /form-templates/:id/publish', new ErrorResponse(500, 'internal_error'));
  await fireEvent.changeText(screen.getByLabelText('Form name'), 'My audit');
  await pressButton('Publish');
  await screen.findByText(/^Something went wrong/);

  server.templates = [buildTemplate({ revision: 2, version: 2 })];
  await emitEvent('template.updated', { id: 'template-1' });

  await screen.findByText('Your team keeps version 2 until you publish');
  expect(screen.queryByText(/^Someone changed this form/)).toBeNull();
});

test.each([
  [0, 49, 0],
  [0, 51, 1],
  [0, 900, 2],
  [2, -131, 0],
])('drops row %d that was dragged by %d at index %d', (fromIndex, distance, expectedIndex) => {
  expect(getDropIndex([60, 100, 60], fromIndex, distance)).toBe(expectedIndex);
});
