import { sendRequest } from '@/api/client';
import type { Schemas } from '@/types/api';

import { readDemoPhoto, type DemoPhotoName } from '../demo/photos';
import { createSeedClient, postForm } from './apiUser';

/** Posts through a share link, as a client or a trade with no account does. */
export function createLinkVisitor(
  apiUrl: string,
  { token = '' }: { token?: string },
  name: string,
) {
  const client = createSeedClient(apiUrl);
  return {
    view: () => sendRequest(client, 'get', '/s/{token}', { path: { token } }),
    postComment: (comment: Omit<Schemas['LinkCommentCreate'], 'name'>) =>
      sendRequest(client, 'post', '/s/{token}/comments', {
        path: { token },
        body: { name, ...comment },
      }),
    async reportFix(pinId: string, text: string, photoName: DemoPhotoName) {
      const { file } = await readDemoPhoto(photoName);
      await postForm(`${apiUrl}/s/${token}/pins/${pinId}/fix-reports`, { name, text, photo: file });
    },
  };
}
