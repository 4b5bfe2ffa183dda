import type { RecordActions } from '@/store/actions/recordActions';
import { listShareLinks } from '@/store/selectors/children';
import { listSnags } from '@/store/selectors/snags';
import type { RecordType } from '@/types/records';

import type { TestPhone } from '../builders/testPhone';
import { ONE_PIXEL_PNG } from '../contract/contractUser';
import { listVisibleRecords } from './visibleRecords';

export interface ActionContext {
  phone: TestPhone;
  actions: RecordActions;
  choice: number;
  /** Unique in the scenario. A created record carries it in its text or its file. */
  marker: string;
  /** Returns the id of a record that the phone shows, or throws `NoCandidate`. */
  pickId(type: RecordType): string;
  /** Announces that the user is deleting a photo or an attachment, which can cancel its ops. */
  announceDeletion(id: string): string;
}

export class NoCandidate extends Error {}

export function createImageBytes(marker: string): Uint8Array {
  return Buffer.concat([ONE_PIXEL_PNG, Buffer.from(marker)]);
}

export function pickItem<Item>(items: readonly Item[], choice: number): Item {
  const item = items[choice % items.length];
  if (item === undefined) throw new NoCandidate();
  return item;
}

function pickScope({ phone, choice, pickId }: ActionContext) {
  const galleryId = pickId('gallery');
  const projectId = phone.getRecord('gallery', galleryId)?.projectId ?? '';
  return choice % 2 === 0 ? { projectId, galleryId } : { projectId };
}

function movePhoto({ phone, actions, choice, pickId }: ActionContext) {
  const id = pickId('photo');
  const project = phone.store.view.findAncestor('project', { type: 'photo', id });
  const galleries = phone.store.view.getChildren('gallery', project?.id ?? '');
  return actions.movePhotos([id], pickItem(galleries, choice >> 2).id);
}

const toFraction = (choice: number) => choice / 1000;

/** The actions that create a record resolve with its id. */
export const USER_ACTIONS = {
  createProject: ({ actions, marker }) => actions.createProject({ name: marker }),
  renameProject: ({ actions, marker, choice, pickId }) =>
    actions.updateProject(pickId('project'), { name: marker, siteRef: choice % 2 ? marker : null }),
  toggleArchived: ({ phone, actions, pickId }) => {
    const id = pickId('project');
    return actions.updateProject(id, { archived: !phone.getRecord('project', id)?.archived });
  },
  deleteProject: ({ actions, pickId }) => actions.deleteProject(pickId('project')),
  createGallery: ({ actions, marker, pickId }) => actions.createGallery(pickId('project'), marker),
  renameGallery: ({ actions, marker, pickId }) =>
    actions.updateGallery(pickId('gallery'), { name: marker }),
  setCover: ({ phone, actions, pickId }) => {
    const coverPhotoId = pickId('photo');
    return actions.updateGallery(phone.getRecord('photo', coverPhotoId)?.galleryId ?? '', {
      coverPhotoId,
    });
  },
  deleteGallery: ({ actions, pickId }) => actions.deleteGallery(pickId('gallery')),
  addPhoto: ({ phone, actions, marker, pickId }) =>
    actions.addPhoto(
      pickId('gallery'),
      phone.device.capture.createPhoto({ bytes: createImageBytes(marker) }),
    ),
  locatePhoto: ({ actions, choice, pickId }) =>
    actions.setPhotoLocation(pickId('photo'), { lat: toFraction(choice), lng: 1 }),
  movePhoto,
  deletePhoto: ({ actions, pickId, announceDeletion }) =>
    actions.deletePhotos([announceDeletion(pickId('photo'))]),
  createPin: ({ actions, marker, choice, pickId }) =>
    actions.createPin(
      pickId('photo'),
      { x: toFraction(choice), y: 0.5 },
      choice % 2 ? { title: marker } : {},
    ),
  movePin: ({ actions, choice, pickId }) =>
    actions.movePin(pickId('pin'), { x: 0.5, y: toFraction(choice) }),
  setPinStatus: ({ actions, choice, pickId }) =>
    actions.setPinStatus([pickId('pin')], choice % 3 ? 'resolved' : 'open'),
  deletePin: ({ actions, pickId }) => actions.deletePin(pickId('pin')),
  assignPin: ({ phone, actions, marker, choice, pickId }) =>
    actions.updateTasks(
      [pickId('pin')],
      choice % 2
        ? { trade: marker, assigneeUserId: phone.account.user.id }
        : { trade: null, dueDate: '2027-04-01' },
    ),
  // The padding makes a few notes fill a storage segment.
  addNote: ({ actions, marker, choice, pickId }) =>
    actions.addNote(pickId('pin'), marker.padEnd(choice % 2 ? 2000 : 0, '\u0001'), {
      isShared: true,
    }),
  sendBackFix: ({ actions, marker, pickId }) => actions.sendBackFix(pickId('pin'), marker),
  unshareNote: async ({ phone, actions, choice, pickId }) =>
    actions.unshareNote(pickItem(await phone.listChildren('pinNote', pickId('pin')), choice).id),
  addAttachment: ({ phone, actions, marker, pickId }) =>
    actions.addAttachment(
      pickId('pin'),
      phone.device.capture.createDocument({ fileName: marker, bytes: createImageBytes(marker) }),
    ),
  deleteAttachment: ({ actions, pickId, announceDeletion }) =>
    actions.deleteAttachment(announceDeletion(pickId('attachment'))),
  addStroke: ({ actions, choice, pickId }) =>
    actions.addStroke(pickId('photo'), {
      colour: '#FF3B30',
      width: 6,
      points: Array.from({ length: choice % 8 ? 2 : 1000 }, () => [
        toFraction(choice),
        0.123456789012345,
      ]),
    }),
  undoStroke: ({ actions, pickId }) => actions.undoStroke(pickId('photo')),
  createShareLink: (context) =>
    context.actions.createShareLink({
      ...pickScope(context),
      label: context.marker,
      allowFixReports: true,
    }),
  changeShareLink: ({ phone, actions, choice }) => {
    const { id, allowDownload } = pickItem(listShareLinks(phone.store.view), choice);
    return choice % 3
      ? actions.updateShareLink(id, { allowDownload: !allowDownload })
      : actions.revokeShareLinks([id]);
  },
  createSignOff: (context) => {
    const { projectId } = pickScope(context);
    return context.actions.createSignOff({
      projectId,
      signerName: context.marker,
      signature: [
        [
          [0, 0],
          [1, 1],
        ],
      ],
      declaration: 'Inspected.',
      snags: listSnags(context.phone.store.view, { type: 'project', id: projectId }),
    });
  },
} satisfies Record<string, (context: ActionContext) => Promise<string | void>>;

export type UserActionName = keyof typeof USER_ACTIONS;

const COMMON_ACTION_WEIGHTS: Partial<Record<UserActionName, number>> = {
  createGallery: 3,
  addPhoto: 8,
  movePhoto: 4,
  createPin: 8,
  setPinStatus: 4,
  assignPin: 4,
  addNote: 6,
  addAttachment: 3,
  addStroke: 4,
  undoStroke: 2,
  createShareLink: 2,
  changeShareLink: 2,
};

export const USER_ACTION_WEIGHTS = Object.fromEntries(
  Object.keys(USER_ACTIONS).map((name) => [
    name,
    COMMON_ACTION_WEIGHTS[name as UserActionName] ?? 1,
  ]),
);

export function pickVisibleId(phone: TestPhone, type: RecordType, choice: number): string {
  return pickItem(listVisibleRecords(phone.store.view)[type], choice).id;
}
