import { formWith } from '@fleet/stand-ins/api';
import { expectAccessible } from './support/accessibility';
import { card, chip, scrollTo, search, tile, twoDaysFrom } from './support/clients';
import { answer, button, field, fill, tab, text } from './support/controls';
import { expect, test } from './support/fixtures';

const PEOPLE = [
  { firstName: 'Hélène', lastName: 'Lefèvre', phone: '+33612345678' },
  { firstName: 'Łukasz', lastName: 'Żółć', licenceNumber: '12-AB 34567' },
  { firstName: 'Jean', lastName: 'Dupont' },
  { firstName: 'François', lastName: 'D’Aubigné', company: '100% Auto' },
  { firstName: 'Marc', lastName: 'Petit', company: '1000 Pneus' },
];
const ANYONE = '(Hélène|Łukasz|Jean|François|Marc) ';
const FINDS = {
  helene: 'Hélène Lefèvre',
  lukasz: 'Łukasz Żółć',
  'dupont jean': 'Jean Dupont',
  '06 12 34 56 78': 'Hélène Lefèvre',
  '100%': 'François D’Aubigné',
  '12ab34567': 'Łukasz Żółć',
  "d'aubigne": 'François D’Aubigné',
  'gh 789': 'Marc Petit',
};

for (const connection of ['online', 'offline']) {
  test(`find: the list and the picker give the same clients ${connection}`, async ({
    page,
    open,
    owner,
    server,
  }) => {
    const clients = await Promise.all(PEOPLE.map((person) => owner.addClient(person)));
    const vehicle = await owner.addVehicle({ plate: 'GH-789-IJ' });
    await owner.addBooking({ clientId: clients[4]!.id, vehicleId: vehicle.id, status: 'completed' });
    await open('clients');
    await expect(text(page, '5 clients')).toBeVisible();
    await expectAccessible(page);
    if (connection === 'offline') {
      server.faults = { offline: true };
      await expect(text(page, /^Offline · /)).toBeVisible();
    }

    const expectFinds = async (within) => {
      for (const [query, name] of Object.entries(FINDS)) {
        await search(within, query);
        await expect(card(within, ANYONE), query).toHaveText([new RegExp(name)]);
      }
      await search(within, 'nobody');
      await expect(text(within, 'No client matches')).toBeVisible();
    };
    await expectFinds(page);

    await search(page, 'jean');
    await card(page, 'Jean Dupont').click();
    await button(page, 'New booking').click();
    await button(page, 'Client: Jean Dupont').click();
    await expectAccessible(page);
    await expectFinds(page.getByRole('dialog'));
    await search(page.getByRole('dialog'), 'hel');
    await card(page.getByRole('dialog'), 'Hélène').click();
    await expect(button(page, 'Client: Hélène Lefèvre')).toBeVisible();
  });
}

test('find: chips narrow the list, and it sorts three ways', async ({ page, open, owner }) => {
  const licensed = (lastName, given = {}) =>
    owner.addClient({ firstName: 'Ana', lastName, licenceNumber: lastName, ...given });
  const [renting, owing] = [await licensed('Renter'), await licensed('Owing')];
  await licensed('Banned', { doNotRent: { reason: 'Never paid' } });
  await licensed('Lapsed', { licenceExpiry: '2020-01-31' });
  await licensed('Imported', { externalId: '4711' });
  await licensed('Gone', { archived: true });
  await owner.addBooking({ clientId: renting.id, status: 'active', ...twoDaysFrom('2025-06-01') });
  const billed = await owner.addBooking({ clientId: owing.id, status: 'completed', priceExVat: 500 });
  await owner.post(`/bookings/${billed.id}/invoice`);
  await open('clients');
  await expect(tile(page, 'Owed')).toContainText('€600.00');
  await expect(card(page, 'Ana Banned')).toContainText('Do not rent');

  const chips = {
    'Renting now': 'Renter',
    'Owes money': 'Owing.*1.*€600.00',
    'Licence problem': 'Lapsed.*Licence expired',
    'Do not rent': 'Banned',
    'From the platform': 'Imported',
    Archived: 'Gone',
  };
  for (const [name, shown] of Object.entries(chips)) {
    await chip(page, name).click();
    await expect(card(page, 'Ana '), name).toHaveText([new RegExp(shown)]);
  }

  await chip(page, /^All$/).click();
  // Rows are recycled, so their order in the document says nothing.
  const topCard = () =>
    card(page, 'Ana ').evaluateAll(
      (cards) =>
        cards.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)[0]?.textContent,
    );
  await expect.poll(topCard).toContain('Banned');
  await button(page, 'Name').click();
  await answer(page, 'Total spent');
  await expect.poll(topCard).toContain('Owing');
  await button(page, 'Total spent').click();
  await answer(page, 'Last rental');
  await expect.poll(topCard).toContain('Renter');
});

test('find: a long list is paged, keeps its place, and is found offline without ever being scrolled', async ({
  page,
  open,
  openDevice,
  owner,
  server,
}) => {
  const rows = Array.from({ length: 120 }, (_, n) => `Paul,Number${1000 + n},paul${n}@example.test`);
  await owner.post('/clients/import', formWith(['First name,Last name,Email', ...rows].join('\n')));
  await open('clients');
  await expect(text(page, '120 clients')).toBeVisible();
  await scrollTo(page, card(page, 'Paul Number1119'));
  expect(await card(page, 'Paul ').count()).toBeLessThan(40);
  await card(page, 'Paul Number1119').click();
  await button(page, 'Back').click();
  await expect(card(page, 'Paul Number1119')).toBeInViewport();

  const device = await openDevice('vehicles');
  await device.waitForFunction(() => JSON.stringify(localStorage).includes('Number1119'));
  server.faults = { offline: true };
  await tab(device, 'Clients').click();
  await search(device, 'number1119');
  await expect(card(device, 'Paul ')).toHaveText([/Number1119/]);
});

test('the picker adds a client inline, offline too, after warning of a duplicate', async ({
  page,
  open,
  owner,
  server,
}) => {
  const known = await owner.addClient({ phone: '+33612345678' });
  const vehicle = await owner.addVehicle();
  await open(`booking-form?vehicleId=${vehicle.id}&clientId=${known.id}`);
  await button(page, 'Client: Jean Dupont').click();
  await expect(card(page.getByRole('dialog'), 'Jean Dupont')).toBeVisible();
  server.faults = { offline: true };
  await search(page, 'zoé müller');
  await button(page, 'New client').click();
  await expect(field(page, 'Last name')).toHaveValue('Müller');
  await fill(page, { Phone: '06.12.34.56.78' });
  await expect(button(page, /^Jean Dupont Same phone/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await answer(page, 'Keep editing');
  await button(page, 'Add client').click();

  await expect(button(page, 'Client: Zoé Müller')).toBeVisible();
  await fill(page, { 'Price excluding VAT': '100' });
  await button(page, 'Save').click();
  await expect(button(page, /2 changes pending/)).toBeVisible();
  server.faults = {};
  await expect
    .poll(async () => (await owner.get('/bookings')).items, { timeout: 40_000 })
    .toMatchObject([{ clientName: 'Zoé Müller' }]);
});
