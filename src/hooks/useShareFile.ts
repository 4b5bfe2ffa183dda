import { useEffect, useRef, useState } from 'react';

import type { DownloadOptions } from '@/api/download';

import { useDevice } from './useDevice';
import { useWorkspace } from './useWorkspace';

/** An attachment, a blob such as a report, or an API `route` such as a project's export. */
export interface SharedFile {
  fileName: string;
  mimeType: string;
  localPath?: string;
  blobKey?: string;
  route?: string;
}

/**
 * `shareFile` downloads a file if it is not on the phone, then opens the system share sheet, which
 * can also preview or save it. It rejects on failure, so run it through `useAsyncAction`.
 */
export function useShareFile() {
  const { files, sharing } = useDevice();
  const { mediaCache } = useWorkspace();
  /** Defined during a download. */
  const [receivedBytes, setReceivedBytes] = useState<number>();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const onProgress: DownloadOptions['onProgress'] = ({ transferredBytes }) =>
    setReceivedBytes(transferredBytes);

  async function loadFile({ localPath, blobKey, route }: SharedFile): Promise<string> {
    if (localPath) return localPath;
    if (blobKey) return mediaCache.load({ blobKey, size: 'original' }, { onProgress });
    if (route) return mediaCache.loadRoute(route, { onProgress });
    throw new Error('shareFile needs one of localPath, blobKey and route.');
  }

  async function shareFile(file: SharedFile): Promise<void> {
    setReceivedBytes(0);
    const path = await loadFile(file).finally(() => setReceivedBytes(undefined));
    try {
      // A user who has left the screen no longer expects the share sheet.
      if (!isMounted.current) return;
      await sharing.shareFile({ path, fileName: file.fileName, mimeType: file.mimeType });
    } finally {
      // An export can take gigabytes, and the media cache neither counts nor evicts it.
      if (file.route) await files.delete(path);
    }
  }

  return { shareFile, receivedBytes };
}
