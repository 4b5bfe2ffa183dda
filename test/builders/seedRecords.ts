import type { InMemoryServer } from '../server/inMemoryServer';
import {
  COLLECTION_BY_ENTITY,
  type Account,
  type EntityRecord,
  type Schemas,
} from '../server/types';
import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOp,
  type CreatableEntity,
  type CreateFields,
  type UpdatableEntity,
  type UpdateFields,
} from './ops';

/** Writes records as `account` through the server's push rules, and returns them as stored. */
export function createSeeder(server: InMemoryServer, account: Account) {
  function applyOp<E extends Schemas['Entity']>(op: Schemas['SyncOp']): EntityRecord<E> {
    return server.applyOps(account, [op])[0]?.record as EntityRecord<E>;
  }

  function createRecord<E extends CreatableEntity>(entity: E, fields: CreateFields<E>) {
    const op = buildCreateOp(entity, fields, new Date(server.now()).toISOString());
    return applyOp<E>({ ...op, entityId: server.generateId() });
  }

  const storeBlob = () => server.storeBlob(account.orgId);

  const seeder = {
    createProject: (fields: CreateFields<'project'> = {}) => createRecord('project', fields),
    createGallery: (projectId: string, fields?: CreateFields<'gallery'>) =>
      createRecord('gallery', { projectId, ...fields }),
    createPhoto: (galleryId: string, fields?: CreateFields<'photo'>) =>
      createRecord('photo', { galleryId, blobKey: storeBlob(), ...fields }),
    createPin: (photoId: string, fields?: CreateFields<'pin'>) =>
      createRecord('pin', { photoId, ...fields }),
    createPinNote: (pinId: string, fields?: CreateFields<'pinNote'>) =>
      createRecord('pinNote', { pinId, ...fields }),
    createAttachment: (pinId: string, fields?: CreateFields<'attachment'>) =>
      createRecord('attachment', { pinId, blobKey: storeBlob(), ...fields }),
    createStroke: (photoId: string, fields?: CreateFields<'stroke'>) =>
      createRecord('stroke', { photoId, ...fields }),
    /** The seeding account is never a viewer, so the link has its `token` and `url`. */
    createShareLink: (fields: CreateFields<'shareLink'>) =>
      createRecord('shareLink', fields) as Schemas['ShareLink'] & { token: string; url: string },
    createSignOff: (projectId: string, fields?: CreateFields<'signOff'>) =>
      createRecord('signOff', { projectId, blobKey: storeBlob(), ...fields }),

    createPinWithAncestors() {
      const project = seeder.createProject();
      const gallery = seeder.createGallery(project.id);
      const photo = seeder.createPhoto(gallery.id);
      return { project, gallery, photo, pin: seeder.createPin(photo.id) };
    },

    update<E extends UpdatableEntity>(entity: E, id: string, fields: UpdateFields<E>) {
      const record = server
        .listRecords(account.orgId, COLLECTION_BY_ENTITY[entity])
        .find((candidate) => candidate.id === id);
      return applyOp<E>(buildUpdateOp(entity, record ?? { id }, fields, server.now()));
    },

    delete(entity: Schemas['Entity'], id: string): void {
      applyOp(buildDeleteOp(entity, id));
    },
  };
  return seeder;
}
