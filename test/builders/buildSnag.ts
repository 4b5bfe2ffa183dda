import type { PinTask, Snag, SnagState } from '@/types/records';

interface SnagFields extends Partial<PinTask> {
  snagReference?: string;
  state?: SnagState;
  galleryName?: string;
  createdAt?: string;
}

const TIMESTAMP = '2027-01-04T09:00:00.000Z';

/** Builds a snag for a pure function's test. A gallery's id is its name. */
export function buildSnag(fields: SnagFields = {}): Snag {
  const {
    snagReference,
    state = 'open',
    galleryName = 'Stairs',
    createdAt = TIMESTAMP,
    ...task
  } = fields;
  const id = task.id ?? snagReference ?? 'pin';
  const common = { createdBy: 'user', updatedAt: TIMESTAMP };
  const status = state === 'resolved' ? 'resolved' : 'open';
  return {
    id,
    state,
    pin: {
      id,
      photoId: 'photo',
      number: 1,
      snagReference,
      x: 0.5,
      y: 0.5,
      status,
      createdAt,
      ...common,
    },
    task: { id, priority: 'normal', updatedAt: TIMESTAMP, ...task },
    photo: {
      id: 'photo',
      galleryId: galleryName,
      width: 4,
      height: 3,
      takenAt: TIMESTAMP,
      lastPinNumber: 1,
      ...common,
    },
    gallery: { id: galleryName, projectId: 'project', name: galleryName, ...common },
    project: { id: 'project', orgId: 'org', name: 'Riverside Court', archived: false, ...common },
  };
}
