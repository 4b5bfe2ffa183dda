import { randomUUID } from 'node:crypto';

import { test as base, expect, type Page } from '@playwright/test';

import { DEV_ADDRESSES } from '../../../dev/addresses';
import { seedDemo, type Demo } from '../../../dev/demo/seedDemo';
import { getDemoEmail } from '../../../dev/demo/team';
import { ApiUser } from '../../../dev/seed/apiUser';
import { createInboxReader, type InboxReader } from '../../support/inboxReader';
import { startGoServer } from '../../support/startGoServer';
import { Phone } from './phone';
import { buildPreview, servePreview } from './previewBundle';

/** With cold caches, the Go build and the bundle each take minutes. */
const BUILD_TIMEOUT_MS = 600_000;

interface WorkerFixtures {
  /** Runs against `npm run dev` instead of a temporary server and a prebuilt bundle. */
  usesDevStack: boolean;
  /** The Go server on a temporary database, and the origin of the preview. */
  stack: typeof DEV_ADDRESSES;
  /** The demo organisation, shared by all tests. To change it, use `createDemo`. */
  demo: Demo;
  /** Only tests that open a phone wait for the app's bundle. */
  previewUrl: string;
}

interface TestFixtures {
  inbox: InboxReader;
  /** Creates an account that owns an empty "My organisation". */
  createUser(displayName?: string): Promise<ApiUser>;
  /** Seeds a private copy of the demo organisation. */
  createDemo(): Promise<Demo>;
  /** Opens a page with its own storage. An uncaught error in it fails the test. */
  openPage(): Promise<Page>;
  /** Launches a fresh install of the app, signed in if `user` is given. */
  openPhone(user?: ApiUser, options?: { initialUrl?: string }): Promise<Phone>;
}

const generateDomain = () => `${randomUUID().slice(0, 8)}.example`;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  usesDevStack: [!!process.env.USE_DEV_STACK, { scope: 'worker', option: true }],

  stack: [
    async ({ usesDevStack }, provide) => {
      if (usesDevStack) return provide(DEV_ADDRESSES);
      const preview = await servePreview();
      const { apiUrl, inboxUrl, stop } = await startGoServer({
        env: { CORS_ORIGINS: preview.url },
      });
      await provide({ apiUrl, inboxUrl, previewUrl: preview.url });
      preview.stop();
      await stop();
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],

  demo: [
    async ({ stack }, provide) => provide(await seedDemo(stack)),
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],

  previewUrl: [
    async ({ stack, usesDevStack }, provide) => {
      if (!usesDevStack) await buildPreview();
      await provide(stack.previewUrl);
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],

  inbox: async ({ stack }, provide) => provide(createInboxReader(stack.inboxUrl)),

  createUser: ({ stack }, provide) =>
    provide((displayName = 'Maya Patel') =>
      ApiUser.signIn(stack, { email: getDemoEmail(displayName, generateDomain()), displayName }),
    ),

  createDemo: ({ stack }, provide) => provide(() => seedDemo(stack, generateDomain())),

  openPage: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async () => {
      const page = await browser.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openPhone: ({ stack, previewUrl, openPage }, provide) =>
    provide(async (user, options) => {
      const settings = { apiUrl: stack.apiUrl, ...options };
      const phone = await Phone.launch(await openPage(), previewUrl, settings);
      if (user) await phone.signIn(user);
      return phone;
    }),
});

export { expect };
