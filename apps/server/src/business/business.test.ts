import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { DAY_MS } from '@fleet/domain';
import { Caller, PASSWORD } from '@fleet/stand-ins/api';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, test } from 'vitest';
import { businessFolder } from '../storage/files';
import { useServer } from '../testing/server';

const received = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('bounce') ? new Error('No such mailbox') : null),
  onData: async (stream, { envelope }, done) => {
    received.push({
      to: envelope.rcptTo.map(({ address }) => address),
      raw: (await text(stream)).replaceAll('=\r\n', ''),
    });
    done();
  },
});
afterAll(() => smtp.close());
const server = useServer(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` };
});
const signUpWith = (email, inviteCode) =>
  new Caller(server.url).send('POST', '/auth/signup', { email, password: PASSWORD, inviteCode });

describe('an invitation', () => {
  test('is mailed, with the business’s name kept out of the headers, and its code joins once', async () => {
    const owner = await server.newOwner({ name: 'Azur\nBcc: other@example.test' });
    const { inviteCode, mailed } = await owner.post('/members', { email: 'lea@example.test' });
    const { to, raw } = received.at(-1);
    expect([mailed, to]).toEqual([true, ['lea@example.test']]);
    expect(raw).toContain(inviteCode);
    expect(raw.split('\r\n\r\n')[0]).not.toMatch(/^Bcc/m);

    expect((await signUpWith('lea@example.test', inviteCode.toLowerCase())).body).toMatchObject({
      role: 'staff',
      businessId: owner.businessId,
    });
    expect((await owner.get('/members')).items).toMatchObject([
      { role: 'owner' },
      { status: 'active', inviteCode: null },
    ]);
  });

  test('that cannot be mailed is handed to the owner', async () => {
    const invitation = await (await server.newOwner()).post('/members', { email: 'bounce@example.test' });
    expect(invitation).toMatchObject({
      mailed: false,
      inviteCode: expect.stringMatching(/^\w{4}-\w{4}-\w{4}$/),
    });
  });

  test('needs both its code and its address, within fourteen days', async () => {
    const { inviteCode, email } = await (
      await server.newOwner()
    ).post('/members', { email: 'tom@example.test' });
    expect((await signUpWith('stranger@example.test', inviteCode)).status).toBe(400);
    const tom = await Caller.signUp(server.url, { email });
    expect(tom.businessId).toBe('');
    server.frozenAt = Date.now() + 15 * DAY_MS;
    expect((await tom.send('POST', '/auth/join', { inviteCode })).status).toBe(400);
    server.frozenAt = null;
    expect((await tom.post('/auth/join', { inviteCode })).role).toBe('staff');
  });
});

test('a removed member’s sessions end at once, and the owner cannot be removed', async () => {
  const owner = await server.newOwner();
  const staff = await owner.addStaff();
  const [ownRow, staffRow] = (await owner.get('/members')).items;
  await owner.patch(`/members/${staffRow.id}`, { status: 'removed' });
  expect((await staff.send('GET', '/vehicles')).status).toBe(401);
  expect(
    await new Caller(server.url).post('/auth/login', { email: staff.email, password: PASSWORD }),
  ).toMatchObject({ businessId: null });
  expect((await owner.send('PATCH', `/members/${ownRow.id}`, { status: 'removed' })).status).toBe(409);
});

test('the currency is fixed once there is a booking', async () => {
  const owner = await server.newOwner();
  const path = `/businesses/${owner.businessId}`;
  expect(await owner.patch(path, { currency: 'chf', defaultVatRate: 8.1 })).toMatchObject({
    currency: 'CHF',
    defaultVatRate: 8.1,
  });
  await owner.addBooking();
  expect((await owner.send('PATCH', path, { currency: 'EUR' })).body.error.fields).toHaveProperty('currency');
});

test('deleting a business takes the password, and removes its data and files and no other’s', async () => {
  const [owner, neighbour] = [await server.newOwner(), await server.newOwner()];
  const staff = await owner.addStaff();
  const kept = await neighbour.addBooking();
  const invoice = await owner.post(
    `/bookings/${(await owner.addBooking({ status: 'completed' })).id}/invoice`,
  );
  await owner.get(invoice.pdfPath);
  const folder = join(server.services.settings.DATA_DIR, businessFolder(owner.businessId));
  const path = `/businesses/${owner.businessId}`;

  expect([(await owner.send('DELETE', path, { password: 'wrong' })).status, existsSync(folder)]).toEqual([
    400,
    true,
  ]);
  await owner.delete(path, { password: PASSWORD });
  expect(existsSync(folder)).toBe(false);
  const { reader } = server.services.database;
  for (const { name, columns } of await reader.introspection.getTables()) {
    if (!columns.some((column) => column.name === 'businessId')) continue;
    expect(
      await reader.selectFrom(name).selectAll().where('businessId', '=', owner.businessId).execute(),
    ).toEqual([]);
  }
  expect((await staff.send('GET', '/auth/me')).status).toBe(401);
  expect(await neighbour.get(`/bookings/${kept.id}`)).toEqual(kept);
});
