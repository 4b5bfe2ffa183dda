import { sendRequest } from '@/api/client';
import type { Schemas } from '@/types/api';

import { readDemoPhoto } from '../../../dev/demo/photos';
import type { ApiUser } from '../../../dev/seed/apiUser';
import { buildCreateOp, buildUpdateOp } from '../../builders/ops';

const MAX_OPS_PER_PUSH = 500;
const STROKE_POINT_COUNT = 30;
const TITLES = ['Cracked tile', 'Door catches on frame', 'Paint scuffed', 'Socket not level'];

/** A fraction that varies with `seed`, so that the page does not compress better than a real one. */
const generateFraction = (seed: number) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

function buildStrokePoints(seed: number) {
  return Array.from({ length: STROKE_POINT_COUNT }, (_, index) => {
    const angle = (index / STROKE_POINT_COUNT) * 2 * Math.PI;
    const radius = 0.05 + generateFraction(seed) * 0.2 + generateFraction(seed + index) * 0.01;
    return [0.5 + radius * Math.cos(angle), 0.5 + radius * Math.sin(angle)];
  });
}

/** Creates a gallery whose photos each have two snags and a drawing, and returns its link's URL. */
export async function seedLargeGallery(user: ApiUser, photoCount: number): Promise<string> {
  const project = await user.create('project');
  const gallery = await user.create('gallery', { projectId: project.id });
  const { file, width, height } = await readDemoPhoto('bathroom-tiles');
  const blobKey = await user.upload(file);

  const ops: Schemas['SyncOp'][] = [];
  for (let index = 0; index < photoCount; index++) {
    const photoOp = buildCreateOp('photo', { galleryId: gallery.id, blobKey, width, height });
    const photoId = photoOp.entityId;
    ops.push(photoOp, buildCreateOp('stroke', { photoId, points: buildStrokePoints(index) }));
    for (const seed of [index * 2, index * 2 + 1]) {
      const position = { x: generateFraction(seed), y: generateFraction(seed + 0.5) };
      const pinOp = buildCreateOp('pin', { photoId, ...position });
      const details = { title: `${TITLES[seed % TITLES.length]} ${seed}`, room: 'Bathroom' };
      ops.push(pinOp, buildUpdateOp('pinTask', { id: pinOp.entityId }, details));
    }
  }
  for (let start = 0; start < ops.length; start += MAX_OPS_PER_PUSH) {
    const body = { orgId: user.orgId, ops: ops.slice(start, start + MAX_OPS_PER_PUSH) };
    await sendRequest(user.client, 'post', '/sync/ops', { body });
  }
  const link = await user.create('shareLink', { galleryId: gallery.id });
  return `${user.server.apiUrl}/s/${link.token}`;
}
