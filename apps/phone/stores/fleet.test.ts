import { Caller, PASSWORD } from '@fleet/stand-ins/api';
import { describe, expect, it, vi } from 'vitest';
import { serverAddressSchema } from '../services/server-address';
import { HELENE } from './testing/bodies';
import { Device, LOSES_REPLIES, OFFLINE, ONLINE, standInForFile } from './testing/device';

const server = standInForFile();
const PROFILE = { name: 'Azur', legalId: '1', address: 'Nice', invoicePrefix: 'AZ' };

async function signedUp(email: string) {
  const phone = new Device(server().url);
  await phone.restart();
  await phone.fleet.actions.signUp({ email, password: PASSWORD });
  return phone;
}

describe('the session', () => {
  it('goes from sign-up through setup, even if the reply to setup is lost', async () => {
    const phone = await signedUp('new@example.test');
    expect(phone.session.phase).toBe('needsBusiness');
    phone.network = LOSES_REPLIES;
    await expect(phone.fleet.actions.createBusiness(PROFILE)).rejects.toMatchObject({ unreachable: true });
    phone.network = ONLINE;
    await phone.fleet.actions.createBusiness(PROFILE);
    expect(phone.session).toMatchObject({ phase: 'ready', account: { role: 'owner' } });
    expect([...phone.storage.values.values()].join()).not.toContain(phone.workspace.token);
  });

  it('joins a business by its invitation', async () => {
    const { inviteCode } = await server().owner.post('/members', { email: 'joiner@example.test' });
    const phone = await signedUp('joiner@example.test');
    await phone.fleet.actions.join(inviteCode);
    expect(phone.session.account).toMatchObject({ role: 'staff', businessId: server().owner.businessId });
  });

  it('stays signed in after a wrong password for deleting the business, and leaves nothing after the right one', async () => {
    const phone = await Device.of(await Caller.newOwner(server().url));
    await expect(phone.fleet.actions.deleteBusiness('wrong')).rejects.toThrow();
    await phone.restart();
    expect(phone.session.phase).toBe('ready');
    await phone.fleet.actions.deleteBusiness(PASSWORD);
    expect([phone.storage.size, phone.secrets.size]).toEqual([0, 0]);
  });

  it('keeps one account’s work from another, and sends it when the first is back', async () => {
    const owner = await Caller.newOwner(server().url);
    const staff = await owner.addStaff();
    await owner.addVehicle({ plate: 'AB-123-CD' });
    const phone = await Device.of(owner);
    phone.network = OFFLINE;
    await phone.saving.create('clients', HELENE);
    await phone.fleet.actions.signOut();
    expect([...phone.storage.values.values()].join()).not.toContain('AB-123-CD');

    phone.network = ONLINE;
    await phone.signIn(staff);
    await phone.sync();
    expect([phone.writes.length, phone.tables.clients.size]).toEqual([0, 0]);
    expect((await owner.get('/clients')).items).toEqual([]);

    await phone.fleet.actions.signOut();
    await phone.signIn(owner);
    await phone.sync();
    expect((await owner.get('/clients')).items).toMatchObject([HELENE]);
  });

  it('signs a removed member out, and erases what they had cached', async () => {
    const owner = await Caller.newOwner(server().url);
    const phone = await Device.of(await owner.addStaff());
    const member = (await owner.get('/members')).items.find(({ role }) => role === 'staff');
    await owner.patch(`/members/${member.id}`, { status: 'removed' });
    await phone.sync();
    await vi.waitFor(() => expect(phone.session.phase).toBe('signedOut'), { timeout: 30_000 });
    expect(phone.storage.size).toBe(0);
  });

  it.each([
    [' HTTPS://Fleet.example.com/ ', 'https://fleet.example.com'],
    ['http://192.168.1.10:4000/app/calendar', 'http://192.168.1.10:4000'],
    ['https://app.example.com/fleet/', 'https://app.example.com/fleet'],
    ['fleet.example.com', undefined],
  ])('reads the server address %j', (typed, address) => {
    expect(serverAddressSchema.safeParse(typed).data).toBe(address);
  });
});

describe('online-only calls', () => {
  it('say that they need a connection, and a repeat after a lost reply issues one invoice', async () => {
    const owner = await Caller.newOwner(server().url);
    const { id } = await owner.addBooking({ status: 'completed' });
    const phone = await Device.of(owner);
    const issue = () =>
      phone.workspace.online.call('POST', `/bookings/${id}/invoice`, { what: 'Numbering', kind: 'invoices' });

    phone.network = LOSES_REPLIES;
    await expect(issue()).rejects.toThrow('Numbering needs a connection');
    phone.network = ONLINE;
    const invoice = await issue();
    expect(invoice.number).toMatch(/-0001$/);
    expect(phone.tables.bookings.get(id)?.invoice?.id).toBe(invoice.id);

    const pdf = await phone.workspace.online.bytes(`/invoices/${invoice.id}/pdf`);
    expect(new TextDecoder().decode(pdf.slice(0, 4))).toBe('%PDF');
    await expect(phone.workspace.online.bytes(`/invoices/${id}/pdf`)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('upload a document after its fields', async () => {
    const phone = await Device.of(await Caller.newOwner(server().url));
    const part = new File(['First name,Last name\nJean,Dupont\n'], 'clients.csv');
    await phone.workspace.online.upload('/clients/import', { part }, { fields: { dryRun: true } });
    expect(phone.tables.clients.size).toBe(0);
    await phone.workspace.online.upload('/clients/import', { part });
    expect([...phone.tables.clients.values()]).toMatchObject([{ lastName: 'Dupont' }]);
  });
});
