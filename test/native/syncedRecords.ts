import type { Collection } from '../server/types';
import type { renderApp } from './renderApp';

/** Returns a function that syncs `app`, then lists what its server holds. */
export function createSyncedLister(app: Awaited<ReturnType<typeof renderApp>>) {
  return async <Name extends Collection>(collection: Name) => {
    await app.sync();
    return app.server.listRecords(app.owner.orgId, collection);
  };
}
