import { Caller, PASSWORD } from '@fleet/stand-ins/api';
import { expectAccessible } from './support/accessibility';
import { answer, button, field, fill, tab, text } from './support/controls';
import { expect, test } from './support/fixtures';

const OWNER = { 'E-mail': 'owner@example.test', Password: PASSWORD };

const linkInLastMail = (server) =>
  [...server.files]
    .findLast(([path]) => path.startsWith('outbox/'))[1]
    .toString()
    .match(/http\S+/)[0];

test('check 1, empty start: sign-up and business setup lead to the first-vehicle prompt', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await fill(page, { 'E-mail': 'lea@example.test', Password: PASSWORD });
  await expectAccessible(page);
  await button(page, 'Sign up').click();

  await expect(field(page, 'Time zone')).toHaveValue('Europe/Paris');
  await expect(field(page, 'Country')).toHaveValue('FR');
  await fill(page, { 'Business name': 'Riviera Cars', 'VAT rate': '120' });
  await button(page, 'Create business').click();
  await expect(text(page, 'Enter a rate from 0 to 100.')).toBeVisible();
  await expect(text(page, 'This is required.')).toHaveCount(2);
  await expectAccessible(page);

  await fill(page, { 'Legal ID': '812 345 678', 'Billing address': '4 rue du Port, Nice', 'VAT rate': '20' });
  await button(page, 'Create business').click();
  await expect(button(page, 'Add your first vehicle')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Add your first vehicle')).toBeVisible();
});

test('sign in offers a retry when the server is out of reach', async ({ page, server }) => {
  await page.goto('sign-in');
  await fill(page, OWNER);
  server.faults = { offline: true };
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await expectAccessible(page);

  server.faults = {};
  await button(page, 'Try again').click();
  await expect(tab(page, 'Vehicles')).toBeVisible();
});

test('a 401 returns to Sign in, and says why', async ({ page, open, owner }) => {
  await open('vehicles');
  await expect(text(page, 'No vehicles yet')).toBeVisible();
  await owner.post('/auth/logout');
  await expect(text(page, /Your session has ended/)).toBeVisible();

  await fill(page, OWNER);
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Vehicles')).toBeVisible();
});

test("the reset mail's link sets a new password, and the old one stops working", async ({ page, server }) => {
  await page.goto('sign-in');
  await fill(page, { 'E-mail': OWNER['E-mail'] });
  await button(page, 'Forgot password?').click();
  await expectAccessible(page);
  await button(page, 'Send reset link').click();
  await expect(text(page, /a message is on its way/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Change$/).click();
  await expect(field(page, 'Server address')).toBeVisible();
  await expectAccessible(page);

  await page.goto(linkInLastMail(server));
  await fill(page, { 'New password': 'a brand new phrase' });
  await button(page, 'Change password').click();
  await fill(page, OWNER);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);

  await fill(page, { Password: 'a brand new phrase' });
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Vehicles')).toBeVisible();
});

test("an invitation's link signs up into the business as staff", async ({ page, owner, server }) => {
  await owner.post('/members', { email: 'yanis+desk@example.test' });
  await page.goto(linkInLastMail(server));
  await expect(field(page, 'E-mail')).toHaveValue('yanis+desk@example.test');
  await fill(page, { Password: PASSWORD });
  await button(page, 'Sign up').click();
  await tab(page, 'Settings').click();
  await expect(text(page, 'Staff')).toBeVisible();
  await expectAccessible(page);
});

test('someone who signed up first can still join with a code', async ({ page, open, owner, server }) => {
  const newcomer = await Caller.signUp(server.url);
  const { inviteCode } = await owner.post('/members', { email: newcomer.email });
  await open('', newcomer);
  await button(page, /Joining a team/).click();
  await fill(page, { 'Invitation code': inviteCode });
  await expectAccessible(page);
  await button(page, 'Join').click();
  await expect(text(page, 'Azur Location')).toBeVisible();
});

test('signing out warns of work that has not been sent', async ({ page, open, server }) => {
  await open('vehicle-form');
  await fill(page, { Plate: 'AB-123-CD', Make: 'Renault', Model: 'Clio' });
  server.faults = { offline: true };
  await button(page, 'Save').click();
  await button(page, 'Account menu').click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 change has not been sent');
  await answer(page, 'Sign out anyway');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('the owner edits the business, then deletes it with the password', async ({ page, open, owner }) => {
  await open('business');
  await fill(page, { 'Business name': 'Riviera Cars' });
  await field(page, 'Country').selectOption({ label: 'United States' });
  await button(page, 'Save').click();
  await expect(text(page, 'Choose one.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Time zone').selectOption({ label: 'America/New York' });
  await field(page, 'Currency').selectOption({ label: 'USD · US Dollar' });
  await button(page, 'Save').click();
  await expect(text(page, 'Riviera Cars')).toBeVisible();
  expect(await owner.get(`/businesses/${owner.businessId}`)).toMatchObject({
    country: 'US',
    timeZone: 'America/New_York',
    currency: 'USD',
  });

  await page.goto('business');
  await button(page, 'Delete business').click();
  await fill(page, { 'Your password': 'not the password' });
  await button(page, 'Delete everything').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/password/i);
  await fill(page, { 'Your password': PASSWORD });
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await owner.send('GET', `/businesses/${owner.businessId}`)).status).toBeGreaterThanOrEqual(401);
});
