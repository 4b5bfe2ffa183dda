import type { DemoPhotoName } from './photos';

/** The details of one defect of a picture. Dates are relative to the day of seeding. */
export interface DemoSnag {
  isResolved?: boolean;
  isUrgent?: boolean;
  dueInDays?: number;
  assignee?: 'owner' | 'member';
  /** Draws a ring of this stroke colour around the defect. */
  ringColour?: string;
  note?: string;
  /** A note that share links show. */
  sharedNote?: string;
}

export interface DemoPhoto {
  name: DemoPhotoName;
  room: string;
  /** In the order of the picture's defects. A defect with no entry is open, with no details. */
  snags?: DemoSnag[];
}

export interface DemoGallery {
  name: string;
  ageInDays: number;
  photos: DemoPhoto[];
}

export interface DemoProject {
  name: string;
  siteRef: string;
  galleries: DemoGallery[];
}

const resolved: DemoSnag = { isResolved: true };

const FLAT_1: DemoPhoto[] = [
  {
    name: 'kitchen-units',
    room: 'Kitchen',
    snags: [
      { assignee: 'member', dueInDays: 4 },
      resolved,
      { dueInDays: 6, ringColour: '#FFD60A', sharedNote: 'A new length of worktop is on order.' },
    ],
  },
  {
    name: 'bathroom-tiles',
    room: 'Bathroom',
    snags: [
      { assignee: 'owner', dueInDays: -2, note: 'Spare tiles are in the site store, bay 3.' },
      { dueInDays: 2 },
    ],
  },
  { name: 'window-crack', room: 'Bedroom', snags: [{ dueInDays: 4, ringColour: '#0A84FF' }] },
  { name: 'socket-skirting', room: 'Lounge', snags: [resolved, resolved] },
  { name: 'door-frame', room: 'Hall', snags: [{ assignee: 'member' }, resolved] },
  { name: 'radiator', room: 'Bedroom', snags: [resolved] },
  {
    name: 'ceiling-stain',
    room: 'Hall',
    snags: [
      {
        isUrgent: true,
        assignee: 'owner',
        dueInDays: 1,
        ringColour: '#FF3B30',
        note: 'Dry to the touch. Check the shower trap in the flat above before we repaint.',
      },
    ],
  },
  { name: 'brickwork', room: 'Balcony', snags: [resolved, resolved] },
];

const FLAT_2: DemoPhoto[] = [
  { name: 'bathroom-tiles', room: 'Bathroom', snags: [{ dueInDays: 3 }, resolved, resolved] },
  { name: 'socket-skirting', room: 'Lounge', snags: [{ isUrgent: true }, resolved] },
  { name: 'door-frame', room: 'Hall', snags: [resolved, { dueInDays: -1, assignee: 'member' }] },
  { name: 'kitchen-units', room: 'Kitchen', snags: [resolved, resolved, resolved] },
];

const FLAT_3: DemoPhoto[] = [
  { name: 'socket-skirting', room: 'Lounge', snags: [resolved, resolved] },
  { name: 'door-frame', room: 'Hall', snags: [{ dueInDays: 4 }, resolved] },
  { name: 'radiator', room: 'Bedroom', snags: [resolved] },
  { name: 'bathroom-tiles', room: 'En suite', snags: [resolved, resolved, resolved] },
];

/** Oldest first. A gallery's first photo is its cover. */
export const DEMO_PROJECTS: DemoProject[] = [
  {
    name: 'Orchard Court',
    siteRef: 'OC-05',
    galleries: [
      {
        name: 'Show home',
        ageInDays: 16,
        photos: [
          { name: 'bathroom-tiles', room: 'Bathroom', snags: [resolved, resolved] },
          { name: 'radiator', room: 'Lounge', snags: [resolved] },
        ],
      },
    ],
  },
  {
    name: 'Mill Lane Houses',
    siteRef: 'ML-17',
    galleries: [
      {
        name: 'Plot 2',
        ageInDays: 10,
        photos: [
          { name: 'ceiling-stain', room: 'Landing', snags: [resolved] },
          { name: 'window-crack', room: 'Bedroom', snags: [{ dueInDays: 9 }] },
        ],
      },
      {
        name: 'Plot 1',
        ageInDays: 9,
        photos: [
          { name: 'brickwork', room: 'Front elevation', snags: [{ dueInDays: 8 }] },
          { name: 'socket-skirting', room: 'Lounge', snags: [resolved] },
        ],
      },
    ],
  },
  {
    name: 'Kingfisher Wharf',
    siteRef: 'KW-02',
    galleries: [
      {
        name: 'Stairs',
        ageInDays: 8,
        photos: [{ name: 'door-frame', room: 'Landing', snags: [resolved, resolved] }],
      },
      {
        name: 'Outside',
        ageInDays: 7,
        photos: [{ name: 'brickwork', room: 'Rear elevation', snags: [{ dueInDays: 11 }] }],
      },
      { name: 'Flat 3', ageInDays: 5, photos: FLAT_3 },
      { name: 'Flat 2', ageInDays: 1, photos: FLAT_2 },
      { name: 'Flat 1', ageInDays: 0, photos: FLAT_1 },
    ],
  },
];
