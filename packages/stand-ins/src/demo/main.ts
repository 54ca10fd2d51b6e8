import { fileURLToPath } from 'node:url';
import { PASSWORD } from '../api';
import { startDemo } from '.';

const { HOST, PORT, SYNC_EVERY_MIN } = process.env;

console.log('Making up an agency…');
const demo = await startDemo({
  settings: { HOST, PORT, SYNC_EVERY_MIN },
  webDir: fileURLToPath(new URL('../../../../dist/web', import.meta.url)),
});

console.log(`
The demo is running at ${demo.url}/app/

  Owner     ${demo.owner.email}
  Staff     ${demo.staff.email}
  Password  ${PASSWORD}

It is connected to a stand-in for Getaround, whose token is ${demo.getaround.token}.
Nothing is kept when it stops.`);

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void demo.close());
