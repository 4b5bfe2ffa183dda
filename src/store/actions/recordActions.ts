import { createHandoverActions } from './handoverActions';
import type { OpWriter } from './opWriter';
import { createPhotoActions } from './photoActions';
import { createPinActions } from './pinActions';
import { createProjectActions } from './projectActions';

/**
 * Everything that a screen can change in one organisation. An action resolves once its op is
 * stored, with the id of a record that it created, or rejects with a `UserFacingError`.
 */
export function createRecordActions(writer: OpWriter) {
  return {
    ...createProjectActions(writer),
    ...createPhotoActions(writer),
    ...createPinActions(writer),
    ...createHandoverActions(writer),
  };
}

export type RecordActions = ReturnType<typeof createRecordActions>;
