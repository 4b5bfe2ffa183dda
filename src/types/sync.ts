export interface SyncStatus {
  /** Changes that wait to be sent, in all organisations. Excludes Sync issues. */
  pendingCount: number;
  issueCount: number;
  isOffline: boolean;
  /** The last cycle failed although the server was reachable. */
  hasError: boolean;
  lastSyncedAt: string | undefined;
}

export interface SyncProgress extends SyncStatus {
  /** The pending changes whose file is not uploaded yet. */
  uploadCount: number;
}

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

export interface UploadStatus {
  state: UploadState;
  /** From 0 to 1. */
  progress: number;
}

/** The server refused the change, so the screens no longer show it. */
export type RejectionReason = 'superseded' | 'gone' | 'forbidden' | 'invalid';

export type FailureReason =
  RejectionReason | 'attemptsExhausted' | 'fileMissing' | 'unreadableImage' | 'storageFull';

/** A queued change, described for the user. */
export interface UnsentChange {
  id: string;
  title: string;
  /** What the user typed, if anything. */
  text: string | undefined;
  file: { path: string; uri: string; fileName: string; mimeType: string } | undefined;
  /** The names of the gallery and project when the change was made. */
  locationName: string | undefined;
  createdAt: string;
}

export interface SyncIssue extends UnsentChange {
  orgId: string;
  reason: FailureReason;
  /** The reason as a sentence for the user. */
  explanation: string;
  /** Listed under "Not saved". Otherwise the change is still shown on the screens. */
  isRejected: boolean;
  /** Later changes that cannot be sent without this one, such as a photo's pins. */
  dependants: UnsentChange[];
  /** The change or its dependants hold a new photo that `addToGallery` can recover. */
  canAddToGallery: boolean;
}

/** Something that happened in the background. `message` is written for the user. */
export interface SyncNotice {
  type: 'changeRejected' | 'pinRenumbered' | 'storageFull' | 'accessChanged';
  message: string;
}
