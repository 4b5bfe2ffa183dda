import { uploadMedia } from '@/api/media';

import { useOrganisationActions } from './useOrganisationActions';
import { useServices } from './useServices';
import { useCurrentMembership } from './useSession';

const LOGO_DIRECTORY = 'logo-upload';
const PICKED_PATH = `${LOGO_DIRECTORY}/picked`;
const JPEG_PATH = `${LOGO_DIRECTORY}/logo.jpg`;

export function useOrganisationLogo() {
  const { client, device } = useServices();
  const { orgId } = useCurrentMembership();
  const { update } = useOrganisationActions();

  /** A PNG is sent as it is, because the phone's JPEG encoder can turn transparency black. */
  async function prepareFile(uri: string) {
    await device.files.copyIn(uri, PICKED_PATH);
    if (/\.png$/i.test(uri)) return { path: PICKED_PATH, mimeType: 'image/png' };
    await device.images.compress(PICKED_PATH, JPEG_PATH);
    return { path: JPEG_PATH, mimeType: 'image/jpeg' };
  }

  return {
    /** Opens the photo library. Cancelling changes nothing. */
    async chooseLogo() {
      const [photo] = await device.pickers.pickPhotos({ limit: 1 });
      if (!photo) return;
      try {
        const file = await prepareFile(photo.uri);
        const result = await uploadMedia(client, device.files, { orgId, ...file });
        if (!('blobKey' in result)) throw new Error('A whole-file upload returned no blobKey');
        await update(orgId, { logoBlobKey: result.blobKey });
      } finally {
        await device.files.delete(LOGO_DIRECTORY);
      }
    },
    removeLogo: () => update(orgId, { logoBlobKey: null }),
  };
}
