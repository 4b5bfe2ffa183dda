import type { Schemas } from '@/types/api';

import type { ApiUser } from '../seed/apiUser';
import { createLinkVisitor } from '../seed/linkVisitor';
import { drawSignature } from './strokes';

export const DEMO_LINK_LABELS = {
  client: 'Jo Okafor, buyer',
  trade: 'DK Kitchens',
  revoked: 'Site agent',
};

function findRequired<Item>(items: Item[], fields: Partial<Item>): Item {
  const entries = Object.entries(fields) as [keyof Item, unknown][];
  const item = items.find((candidate) => entries.every(([key, value]) => candidate[key] === value));
  if (!item) throw new Error(`The demo has no record with ${JSON.stringify(fields)}.`);
  return item;
}

async function readGallery(owner: ApiUser, name: string) {
  const gallery = findRequired(await owner.list('galleries'), { name });
  const photos = (await owner.list('photos')).filter(({ galleryId }) => galleryId === gallery.id);
  const tasks = await owner.list('pinTasks');
  const snags = (await owner.list('pins'))
    .filter(({ photoId }) => photos.some(({ id }) => id === photoId))
    .map((pin) => ({ ...findRequired(tasks, { id: pin.id }), ...pin }));
  return { gallery, snags };
}

export async function seedSignOff(owner: ApiUser): Promise<void> {
  const { gallery, snags } = await readGallery(owner, 'Flat 3');
  const snapshot: Schemas['SignOffSnapshot'] = { snags: {} };
  for (const { id, snagReference, number, title, room, trade, dueDate, status } of snags) {
    const details = { snagReference, number, title, room, trade, dueDate };
    snapshot.snags[id] = { ...details, galleryName: gallery.name, state: status };
  }
  const resolvedCount = snags.filter(({ status }) => status === 'resolved').length;
  const fields = {
    projectId: gallery.projectId,
    galleryId: gallery.id,
    signerName: 'Priya Shah',
    signature: drawSignature(),
    declaration:
      'I have inspected Flat 3 and accept the work, with the 1 outstanding item listed above.',
    resolvedCount,
    outstandingCount: snags.length - resolvedCount,
    blobKey: await owner.upload(new Blob([JSON.stringify(snapshot)])),
  };
  await owner.create('signOff', fields);
}

export async function seedLinks(owner: ApiUser): Promise<void> {
  const { gallery, snags } = await readGallery(owner, 'Flat 1');
  const createLink = (fields: Partial<Schemas['ShareLinkCreate']>) =>
    owner.create('shareLink', { galleryId: gallery.id, ...fields });
  const findPinId = (title: string) => findRequired(snags, { title }).id;
  const doorPinId = findPinId('Wall unit door dropped, needs realigning');

  const revokedLink = await createLink({ label: DEMO_LINK_LABELS.revoked });
  await owner.update('shareLink', revokedLink, { revoked: true });

  const tradeLink = await createLink({
    label: DEMO_LINK_LABELS.trade,
    trade: 'Kitchen fitter',
    allowFixReports: true,
    allowDownload: true,
  });
  const clientLink = await createLink({ label: DEMO_LINK_LABELS.client, allowSignOff: true });

  const client = createLinkVisitor(owner.server.apiUrl, clientLink, 'Jo Okafor');
  await client.view();
  await client.postComment({ text: 'Thanks for sending this. We collect the keys on the 29th.' });
  await client.postComment({ pinId: doorPinId, text: 'It catches the next door when opened.' });
  await client.postComment({
    pinId: findPinId('Cracked wall tile above bath'),
    text: 'Will the new tile be from the same batch?',
  });
  const trade = createLinkVisitor(owner.server.apiUrl, tradeLink, 'Dan, DK Kitchens');
  await trade.view();
  await trade.reportFix(doorPinId, 'Both hinges replaced.', 'kitchen-units-fixed');
}
