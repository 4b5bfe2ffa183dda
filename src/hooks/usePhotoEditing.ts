import { showToast } from '@/components/common/Toast';
import { listSnags } from '@/store/selectors/snags';
import type { Photo, Stroke } from '@/types/records';
import { describeError } from '@/utils/describeError';
import type { Point } from '@/utils/pinGeometry';
import { getCarriedOverRoom } from '@/utils/snagSuggestions';
import { simplifyStroke } from '@/utils/strokes';

import { useAsyncAction } from './useAsyncAction';
import { useDevice } from './useDevice';
import { useCurrentOrganisation } from './useWorkspace';

function showFailure(error: unknown) {
  showToast(describeError(error), { type: 'error' });
}

/** The viewer's edits. None rejects, and only placing a pin ignores a call made while it runs. */
export function usePhotoEditing(photo: Photo, onPinPlaced: (pinId: string) => void) {
  const { actions, store } = useCurrentOrganisation();
  const device = useDevice();

  const placement = useAsyncAction(async (position: Point) => {
    device.playHaptic('impact');
    const gallerySnags = listSnags(store.view, { type: 'gallery', id: photo.galleryId });
    const room = getCarriedOverRoom(gallerySnags, photo.id);
    onPinPlaced(await actions.createPin(photo.id, position, { room }));
  });

  return {
    placePin: placement.run,
    movePin: (pinId: string, position: Point) =>
      actions.movePin(pinId, position).catch(showFailure),
    addStroke: (points: Point[], pen: Pick<Stroke, 'colour' | 'width'>) =>
      actions.addStroke(photo.id, { ...pen, points: simplifyStroke(points) }).catch(showFailure),
    undoStroke: () => actions.undoStroke(photo.id).catch(showFailure),
    clearMyStrokes: () => actions.clearMyStrokes(photo.id),
  };
}
