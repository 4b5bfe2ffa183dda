import { addDays, addMinutes, format, set, subDays, subHours } from 'date-fns';

import type { ApiUser } from '../seed/apiUser';
import { readDemoPhoto, type DemoPhotoName } from './photos';
import { DEMO_PROJECTS, type DemoGallery, type DemoPhoto, type DemoSnag } from './projects';
import { drawRing } from './strokes';

type Team = Record<'owner' | 'member', ApiUser>;
type Defect = { title: string; trade: string; x: number; y: number };

export async function seedProjects(team: Team): Promise<void> {
  const { owner, member } = team;
  const now = new Date();
  // A gallery's history spans three hours, all of which must be in the past.
  const latestMorning = set(subHours(now, 12), { hours: 9, minutes: 0 });
  // Galleries repeat the pictures, so each is uploaded once.
  const blobKeys = new Map<DemoPhotoName, string>();

  async function seedSnag(
    photoId: string,
    defect: Defect & { room: string },
    snag: DemoSnag,
    takenAt: Date,
  ) {
    const { x, y, ...task } = defect;
    const getTimestamp = (minutesLater: number) => addMinutes(takenAt, minutesLater).toISOString();
    const pin = await owner.create('pin', { photoId, x, y }, getTimestamp(1));
    await owner.update('pinTask', pin, {
      ...task,
      priority: snag.isUrgent ? 'high' : 'normal',
      dueDate: snag.dueInDays ? format(addDays(now, snag.dueInDays), 'yyyy-MM-dd') : undefined,
      updatedAt: getTimestamp(2),
    });
    if (snag.assignee) {
      const assigner = snag.assignee === 'owner' ? member : owner;
      const assigneeUserId = team[snag.assignee].user.id;
      await assigner.update('pinTask', pin, { assigneeUserId, updatedAt: getTimestamp(10) });
    }
    if (snag.ringColour) {
      const stroke = { photoId, colour: snag.ringColour, points: drawRing(defect) };
      await owner.create('stroke', stroke, getTimestamp(3));
    }
    const text = snag.note ?? snag.sharedNote;
    if (text) {
      const note = { pinId: pin.id, text, isShared: !snag.note };
      await member.create('pinNote', note, getTimestamp(25));
    }
    if (snag.isResolved) {
      await member.update('pin', pin, { status: 'resolved', updatedAt: getTimestamp(90) });
    }
  }

  async function seedPhoto(galleryId: string, { name, room, snags }: DemoPhoto, takenAt: Date) {
    const { file, width, height, defects } = await readDemoPhoto(name);
    const blobKey = blobKeys.get(name) ?? (await owner.upload(file));
    blobKeys.set(name, blobKey);
    const fields = { galleryId, blobKey, width, height, lat: 51.7729, lng: 0.1023 };
    const photo = await owner.create('photo', fields, takenAt.toISOString());
    for (const [index, defect] of defects.entries()) {
      await seedSnag(photo.id, { ...defect, room }, snags?.[index] ?? {}, takenAt);
    }
    return photo;
  }

  async function seedGallery(projectId: string, { name, ageInDays, photos }: DemoGallery) {
    const startedAt = subDays(latestMorning, ageInDays);
    const gallery = await owner.create('gallery', { projectId, name }, startedAt.toISOString());
    for (const [index, demoPhoto] of photos.entries()) {
      const { id, takenAt } = await seedPhoto(
        gallery.id,
        demoPhoto,
        addMinutes(startedAt, 4 * (index + 1)),
      );
      if (index === 0)
        await owner.update('gallery', gallery, { coverPhotoId: id, updatedAt: takenAt });
    }
  }

  for (const [index, { galleries, ...fields }] of DEMO_PROJECTS.entries()) {
    const project = await owner.create('project', fields, subDays(now, 30 - index).toISOString());
    for (const gallery of galleries) await seedGallery(project.id, gallery);
  }
}
