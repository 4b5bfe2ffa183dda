import type { ApiUser } from '../../../dev/seed/apiUser';
import type { UpdateFields } from '../../builders/ops';

/** Creates Riverside Court and its Flat 1, with a snag for each task: S-1, S-2 and so on. */
export async function seedSnags(owner: ApiUser, tasks: UpdateFields<'pinTask'>[]) {
  const project = await owner.create('project');
  const gallery = await owner.create('gallery', { projectId: project.id });
  const photo = await owner.createPhoto(gallery.id);
  for (const task of tasks) {
    await owner.update('pinTask', await owner.create('pin', { photoId: photo.id }), task);
  }
  return { project, gallery, photo };
}
