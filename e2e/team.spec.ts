import { PASSWORD } from '@fleet/stand-ins/api';
import { expectAccessible } from './support/accessibility';
import { answer, button, fill, tab, text } from './support/controls';
import { expect, test } from './support/fixtures';

const EMAIL = 'yanis+desk@example.test';
const CODE = /^\w{4}-\w{4}-\w{4}$/;

async function invite(page, email: string) {
  await fill(page, { 'E-mail': email });
  await button(page, 'Send invitation').click();
}

test('check 11, staff role: Settings hides Team and Platform connection, and writes to them are refused', async ({
  page,
  open,
  owner,
}) => {
  const staff = await owner.addStaff('nora@example.test');
  await open('settings', staff);
  await expect(button(page, /Business profile/)).toBeVisible();
  await expect(button(page, /Team/)).toBeHidden();
  await expect(button(page, /Platform connection/)).toBeHidden();
  await expectAccessible(page);
  await button(page, /Business profile/).click();
  await expect(text(page, 'France')).toBeVisible();
  await expectAccessible(page);

  for (const link of ['team', 'platform']) {
    await page.goto(link);
    await expect(tab(page, 'Calendar')).toBeVisible();
  }

  const { items: members } = await owner.get('/members');
  const answers = [
    await staff.send('POST', '/members', { email: EMAIL }),
    await staff.send('PATCH', `/members/${members[0].id}`, { status: 'removed' }),
    await staff.send('PATCH', '/platform/connection', { autoSync: false }),
    await staff.send('DELETE', `/businesses/${owner.businessId}`, { password: PASSWORD }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  expect((await owner.get('/members')).items).toEqual(members);
});

test('an invitation that was not mailed is passed on, and its link joins the team', async ({
  page,
  open,
  context,
  browser,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open('team');
  await button(page, 'Invite staff').click();
  await invite(page, EMAIL);
  await expect(text(page, 'No e-mail was sent')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Share invitation').click();
  await expect(text(page, /^Invitation copied/)).toBeVisible();
  const message = await page.evaluate('navigator.clipboard.readText()');
  expect(message).toContain(await text(page, CODE).textContent());
  await button(page, 'Close').click();
  await expect(text(page, 'Invited')).toBeVisible();
  await expectAccessible(page);

  const newcomer = await browser.newPage();
  await newcomer.goto(message.match(/http\S+/)[0]);
  await fill(newcomer, { Password: PASSWORD });
  await button(newcomer, 'Sign up').click();
  await expect(text(newcomer, 'Azur Location')).toBeVisible();
  await newcomer.close();
  await expect(text(page, 'Invited')).toBeHidden();
});

test('inviting again replaces the code', async ({ page, open, owner }) => {
  const { inviteCode } = await owner.post('/members', { email: EMAIL });
  await open('team');
  await button(page, 'Show code').click();
  await expect(text(page, CODE)).toHaveText(inviteCode);
  await button(page, 'Close').click();
  await button(page, 'Invite again').click();
  await answer(page, 'Invite again');
  await expect(text(page, 'No e-mail was sent')).toBeVisible();
  await expect(text(page, CODE)).not.toHaveText(inviteCode);
});

test('a bad address, a member and no connection are each explained', async ({ page, open, server }) => {
  await open('team');
  await button(page, 'Invite staff').click();
  await invite(page, 'yanis');
  await expect(text(page, /^Enter an e-mail address/)).toBeVisible();
  await invite(page, server.staff.email);
  await expect(text(page, 'This person is already in the team.')).toBeVisible();
  await expectAccessible(page);
  server.faults = { offline: true };
  await invite(page, EMAIL);
  await expect(text(page, /^Inviting someone needs a connection/)).toBeVisible();
  server.faults = {};
  await button(page, 'Try again').click();
  await expect(text(page, CODE)).toBeVisible();
});

test('a removed member is returned to Sign in', async ({ page, open, openDevice, owner }) => {
  const theirs = await openDevice('vehicles', await owner.addStaff(EMAIL));
  await expect(tab(theirs, 'Vehicles')).toBeVisible();
  await open('team');
  await button(page, `Remove ${EMAIL}`).click();
  await answer(page, 'Remove');
  await expect(text(page, EMAIL)).toBeHidden();
  await expect(button(theirs, 'Sign in')).toBeVisible();
});

test('deleting the business returns its staff to Sign in, and leaves none of its files', async ({
  page,
  open,
  openDevice,
  owner,
  server,
}) => {
  const booking = await owner.addBooking({ status: 'completed' });
  const invoice = await owner.post(`/bookings/${booking.id}/invoice`);
  await owner.get(`/invoices/${invoice.id}/pdf`);
  const files = () => [...server.files.keys()].filter((path) => path.includes(owner.businessId));
  expect(files()).not.toEqual([]);
  const theirs = await openDevice('vehicles', server.staff);
  await expect(tab(theirs, 'Vehicles')).toBeVisible();

  await open('business');
  await button(page, 'Delete business').click();
  await fill(page, { 'Your password': PASSWORD });
  await expectAccessible(page);
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(theirs, 'Sign in')).toBeVisible();
  expect(files()).toEqual([]);
});
