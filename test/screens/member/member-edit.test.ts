import { fireEvent, screen } from '@testing-library/react-native';
import { OFFLINE_MESSAGE } from '../../support/app/fixtures';
import { renderEditedMember, renderMemberEditor } from '../../support/app/flows';
import { enterText, flushUpdates, pressButton } from '../../support/app/interactions';
import { getFieldMessage, queryHeading, queryToast } from '../../support/app/queries';
import { buildMember } from '../../support/builders';
import { buildErrorResponse, buildNetworkFailure } from '../../support/fake-transport';

const UPDATE_ROUTE = 'PATCH /members/member-1';

it.each([
  ['Place of birth', 'Monza', { birthPlace: 'Monza' }],
  ['Document number', 'ca 11111 aa', { document: { id: 'document-1', number: 'CA11111AA' } }],
])('sends only %s when nothing else changed', async (label, text, expectedBody) => {
  const { server } = await renderMemberEditor();
  await enterText(label, text);

  await pressButton('Save');

  expect(server.listBodies(UPDATE_ROUTE)).toEqual([expectedBody]);
});

it('returns to Member detail, which shows the change', async () => {
  await renderEditedMember();

  await pressButton('Save');

  expect(screen.getByText('14/03/1992, Monza')).toBeOnTheScreen();
});

it('closes without a request when nothing changed', async () => {
  const { server } = await renderMemberEditor();

  await pressButton('Save');

  expect(server.listRequests(UPDATE_ROUTE)).toEqual([]);
  expect(queryHeading('Member')).toBeOnTheScreen();
});

it('does not undo a change that another device made meanwhile', async () => {
  const { server } = await renderEditedMember();
  server.members = [buildMember({ givenNames: 'Giulia Maria' })];
  await server.emitEvent('members_changed');

  await pressButton('Save');

  expect(queryHeading('Bianchi Giulia Maria')).toBeOnTheScreen();
});

it('recomputes the checks during an edit', async () => {
  await renderMemberEditor();

  await enterText('Expiry date', '20/02/2027');

  expect(getFieldMessage('Expiry date')).toBe('Document expired');
});

it('reports an invalid field when it loses the focus', async () => {
  await renderMemberEditor();
  await enterText('Issue date', '09/06');

  await fireEvent(screen.getByLabelText('Issue date'), 'blur');
  await flushUpdates();

  expect(getFieldMessage('Issue date')).toBe('Enter a real date as dd/mm/yyyy');
});

it('closes the form when another device deletes the member', async () => {
  const { server } = await renderEditedMember();
  server.members = [];

  await server.emitEvent('members_changed');

  expect(queryHeading('Member deleted')).toBeOnTheScreen();
});

it('refuses an empty surname', async () => {
  await renderMemberEditor();
  await enterText('Surname', ' ');

  await pressButton('Save');

  expect(getFieldMessage('Surname')).toBe('Required');
});

it.each([
  [OFFLINE_MESSAGE, buildNetworkFailure()],
  [/^Another member has the same document/, buildErrorResponse(409, 'duplicate_member')],
  [/^The document was renewed on another device/, buildErrorResponse(409, 'document_not_current')],
])('keeps the form and shows %s', async (message, response) => {
  const { server } = await renderEditedMember();
  server.setRoute(UPDATE_ROUTE, response);

  await pressButton('Save');

  expect(queryToast()).toHaveTextContent(message);
  expect(screen.getByDisplayValue('Monza')).toBeOnTheScreen();
});
