import { ApiUser } from '../../../../e2e/support/api';

const MEMBER_COUNT = 6;
const TOPIC_COUNT = 4;

/**
 * Creates an organization directly on the first instance. Its managers each have a location, share a workspace and a
 * form, and have a direct conversation in pairs.
 */
export async function createOrg(cluster) {
  const users = [];
  for (let index = 0; index < MEMBER_COUNT; index++) {
    const user = new ApiUser(`http://127.0.0.1:${cluster.ports[0]}`, '', await cluster.createUser());
    const displayName = `Member ${index}`;
    if (index === 0) await user.post('/orgs', { name: 'Faults', displayName });
    else
      await user.post('/invites/accept', {
        code: (await users[0].post('/invites', { role: 'manager' })).code,
        displayName,
      });
    user.memberId = (await user.get('/me')).member.id;
    users.push(user);
  }

  const [admin] = users;
  for (const [index, { memberId }] of users.entries()) {
    const location = await admin.post('/locations', { name: `Location ${index}`, channel: 'retail' });
    await admin.patch(`/members/${memberId}`, { locationId: location.id });
  }
  const workspace = await admin.post('/workspaces', { name: 'Stores', memberIds: users.map((user) => user.memberId) });
  const topicIds = [];
  for (let index = 0; index < TOPIC_COUNT; index++) {
    topicIds.push((await admin.post(`/workspaces/${workspace.id}/topics`, { title: `Topic ${index}` })).id);
  }
  for (let index = 0; index < MEMBER_COUNT; index += 2) {
    const [user, peer] = users.slice(index);
    user.conversationId = peer.conversationId = (await user.post('/conversations', { memberId: peer.memberId })).id;
  }
  const fields = [{ key: 'note', type: 'text', label: 'Note', required: true }];
  const draft = await admin.post('/form-templates', { name: 'Handover', fields, approverRole: 'manager' });
  return { users, topicIds, template: await admin.post(`/form-templates/${draft.id}/publish`) };
}
