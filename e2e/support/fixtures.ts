import { fileURLToPath } from 'node:url';
import { startApiStandIn, type ApiStandIn, type Caller } from '@fleet/stand-ins/api';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { storeSession } from './session';

const WEB_BUILD = fileURLToPath(new URL('../../dist/web', import.meta.url));

interface Fixtures {
  /** Settings or a clock for this test's server: set with `test.use`, or compute with `test.extend`. */
  serverOptions: Omit<NonNullable<Parameters<typeof startApiStandIn>[0]>, 'webDir'>;
  /** The real server, new for each test, with one empty business. */
  server: ApiStandIn;
  /** That business's owner, calling the API. */
  owner: Caller;
  /** Opens the test's `page` at a link such as `vehicles`, signed in as the owner or as someone else. */
  open: (link?: string, as?: Caller) => Promise<void>;
  /** The same on a further device, which shares nothing with the first. */
  openDevice: (link?: string, as?: Caller, device?: BrowserContextOptions) => Promise<Page>;
  /** Fails the test if a page of this context throws, or asks anything of another host. */
  watch: (context: BrowserContext) => void;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startApiStandIn({ ...serverOptions, webDir: WEB_BUILD });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(`${server.url}/app/`),
  owner: ({ server }, use) => use(server.owner),

  watch: async ({ server }, use) => {
    const faults: string[] = [];
    await use((context) => {
      context.on('weberror', (thrown) => faults.push(`Page error: ${thrown.error().stack}`));
      context.on('console', (message) => {
        // React logs what an error boundary catches rather than throwing it.
        if (message.type() === 'error' && /^\w*Error: /.test(message.text())) faults.push(message.text());
      });
      context.on('request', (request) => {
        const { protocol, origin, href } = new URL(request.url());
        if (protocol !== 'data:' && origin !== server.url) faults.push(`Request to ${href}`);
      });
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },

  open: ({ page, owner }, use) =>
    use(async (link = '', as = owner) => {
      await storeSession(page, as);
      await page.goto(`./${link}`);
    }),

  openDevice: async ({ browser, owner, watch }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (link = '', as = owner, device = {}) => {
      const context = await browser.newContext(device);
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      await storeSession(page, as);
      await page.goto(`./${link}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
