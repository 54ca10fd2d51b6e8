import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Caller } from '@fleet/stand-ins/api';
import { expect, test } from 'vitest';
import { ownStorage } from '../testing/own-storage';
import { runProgram } from '../testing/start-program';

// A backup of made-up data, with what that version answered. Never edit one: add another for each new format.
test.each(['0.1.0'])('what version %s stored opens whole', async (version) => {
  const folder = fileURLToPath(new URL(`testing/${version}`, import.meta.url));
  const { email, answers, files, undo } = JSON.parse(await readFile(`${folder}/answers.json`, 'utf8'));
  const { settings, start } = await ownStorage();
  expect(await runProgram(['restore', folder], settings)).toMatchObject({ exitCode: 0 });
  const owner = Object.assign(new Caller((await start()).url), { email });
  await owner.signIn();

  for (const [path, answer] of Object.entries(answers)) expect(await owner.get(path)).toMatchObject(answer);
  for (const [path, stored] of Object.entries(files)) {
    expect((await owner.get(path)).equals(await readFile(`${folder}/${stored}`))).toBe(true);
  }
  for (const path of undo) expect((await owner.send('POST', path)).status).toBe(200);
  const vehicleId = (await owner.addVehicle({ plate: 'NEW-1' })).id;
  expect((await owner.addBooking({ vehicleId })).status).toBe('pending');
});
