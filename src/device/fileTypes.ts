export interface StoredFile {
  path: string;
  sizeBytes: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

export interface TransferResponse {
  status: number;
  /** The response text. Empty after a successful download. */
  body: string;
  /** Header names are lower case. */
  headers: Record<string, string>;
}

interface TransferRequest {
  /** An absolute URL. */
  url: string;
  path: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (progress: { transferredBytes: number; totalBytes: number }) => void;
}

export type DownloadRequest = TransferRequest;

export interface UploadRequest extends TransferRequest {
  /** Multipart fields, sent before the part named `file`. */
  fields: Record<string, string>;
  mimeType: string;
  /** Sends only these bytes of the file. */
  range?: { offset: number; length: number };
}

/**
 * Files in the app's document directory. Every `path` is relative to it, because its absolute
 * location changes across iOS updates. Writes create missing parent directories and replace an
 * existing file. Failures are `DeviceError`s.
 */
export interface FileStore {
  /** Copies the file at `sourceUri` to `path`. A camera or picker result may be gone afterwards. */
  copyIn(sourceUri: string, path: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  exists(path: string): Promise<boolean>;
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  delete(path: string): Promise<void>;
  /** Lists the files below `directory` at any depth. A missing directory is empty. */
  list(directory: string): Promise<StoredFile[]>;
  /** Returns a URI that an image component can load. Never persist it. */
  getUri(path: string): string;
  /**
   * Resolves for every HTTP status, and stores the body at `path` only on 200. Rejects with
   * `transferFailed` if no complete response arrives or `signal` aborts.
   */
  download(request: DownloadRequest): Promise<TransferResponse>;
  /**
   * POSTs `multipart/form-data` and resolves for every HTTP status. Rejects with `fileMissing`, or
   * with `transferFailed` if no response arrives or `signal` aborts.
   */
  upload(request: UploadRequest): Promise<TransferResponse>;
}
