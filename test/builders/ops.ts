import { randomUUID } from 'node:crypto';

import type { Schemas } from '../server/types';

export type CreatableEntity = Exclude<Schemas['Entity'], 'pinTask'>;
export type UpdatableEntity = Exclude<Schemas['Entity'], 'attachment' | 'stroke' | 'signOff'>;
export type CreateFields<E extends CreatableEntity> = Partial<Schemas[`${Capitalize<E>}Create`]>;
export type UpdateFields<E extends UpdatableEntity> = Partial<Schemas[`${Capitalize<E>}Update`]>;

function getDefaultFields(timestamp: string): { [E in CreatableEntity]: CreateFields<E> } {
  const points = [
    [0.1, 0.1],
    [0.4, 0.3],
  ];
  const updatedAt = timestamp;
  const createdAt = timestamp;
  return {
    project: { name: 'Riverside Court', updatedAt },
    gallery: { name: 'Flat 1', updatedAt },
    photo: { width: 2560, height: 1920, takenAt: timestamp, updatedAt },
    pin: { x: 0.5, y: 0.5, updatedAt },
    pinNote: { text: 'Fill and repaint', createdAt },
    attachment: { fileName: 'detail.pdf', mimeType: 'application/pdf', sizeBytes: 1, createdAt },
    stroke: { colour: '#FF3B30', width: 6, points, createdAt },
    shareLink: { label: 'Client', updatedAt },
    signOff: {
      signerName: 'Alex Morgan',
      signature: [points],
      declaration: 'I have inspected the work listed.',
      resolvedCount: 0,
      outstandingCount: 0,
      createdAt,
    },
  };
}

/** `fields` must hold the parent id and any `blobKey`; the other required fields have defaults. */
export function buildCreateOp<E extends CreatableEntity>(
  entity: E,
  fields: CreateFields<E> = {},
  timestamp = new Date().toISOString(),
): Schemas['SyncOp'] {
  const payload = { ...getDefaultFields(timestamp)[entity], ...fields };
  return { id: randomUUID(), entity, entityId: randomUUID(), op: 'upsert', payload };
}

/** Stamps the edit as a device does: later than the version of `record`, and not before `nowMs`. */
export function buildUpdateOp<E extends UpdatableEntity>(
  entity: E,
  record: { id: string; updatedAt?: string },
  fields: UpdateFields<E>,
  nowMs = Date.now(),
): Schemas['SyncOp'] {
  const versionMs = record.updatedAt ? Date.parse(record.updatedAt) : 0;
  const payload = { updatedAt: new Date(Math.max(nowMs, versionMs + 1)).toISOString(), ...fields };
  return { id: randomUUID(), entity, entityId: record.id, op: 'upsert', payload };
}

export function buildDeleteOp(entity: Schemas['Entity'], entityId: string): Schemas['SyncOp'] {
  return { id: randomUUID(), entity, entityId, op: 'delete' };
}
