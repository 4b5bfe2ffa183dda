import { File, UploadType } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { fetch } from 'expo/fetch';

import {
  createCacheFile,
  listCacheDirectory,
  readDocument,
  resetFileSystem,
  simulateFullDisk,
} from '../../../test/native/expoFileSystem';
import type { ImageSize } from '../captureTypes';
import { fileStore } from './fileStore';
import { imageCompressor } from './imageCompressor';
import { sanitiseFileName, sharing } from './sharing';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

describe('the file store', () => {
  it('copies a picked file into a directory that does not exist yet', async () => {
    await fileStore.copyIn(createCacheFile('shot.jpg', 'pixels').uri, 'queue/user/a.jpg');

    expect(readDocument('queue/user/a.jpg')).toBe('pixels');
  });

  it('leaves no second copy of a shot in the cache directory', async () => {
    const shot = createCacheFile('shot.jpg', 'pixels');

    await fileStore.copyIn(shot.uri, 'queue/a.jpg');

    expect(shot.exists).toBe(false);
  });

  it('keeps a stored file that is copied', async () => {
    await fileStore.writeText('queue/a.jpg', 'pixels');

    await fileStore.copyIn(fileStore.getUri('queue/a.jpg'), 'queue/b.jpg');

    expect(await fileStore.list('queue')).toHaveLength(2);
  });

  it('replaces the target of a move', async () => {
    await fileStore.writeText('queue/a', 'new');
    await fileStore.writeText('media/b', 'old');

    await fileStore.move('queue/a', 'media/b');

    expect([await fileStore.exists('queue/a'), readDocument('media/b')]).toEqual([false, 'new']);
  });

  it('lists nested files by their relative paths', async () => {
    await fileStore.writeText('media/user/a', '12345');

    expect(await fileStore.list('media')).toMatchObject([{ path: 'media/user/a', sizeBytes: 5 }]);
  });

  it('deletes a directory with its content', async () => {
    await fileStore.writeText('media/user/a', 'a');

    await fileStore.delete('media');

    expect(await fileStore.getSize('media/user/a')).toBeNull();
  });

  it('accepts the deletion of a missing path', async () => {
    await expect(fileStore.delete('media/none')).resolves.toBeUndefined();
  });

  it('reports a failed write on a full disk as storageFull', async () => {
    simulateFullDisk();

    const copying = fileStore.copyIn('file:///mock/cache/none.jpg', 'queue/a.jpg');

    await expect(copying).rejects.toMatchObject({ code: 'storageFull' });
  });
});

describe('an upload', () => {
  const request = {
    url: 'https://api.test/media',
    path: 'queue/a',
    headers: { Authorization: 'Bearer token' },
    fields: { orgId: 'org' },
    mimeType: 'image/jpeg',
  };

  /** The native upload answers with the content and the options that it was given. */
  function echoUploads() {
    jest.spyOn(File.prototype, 'upload').mockImplementation(async function (
      this: File,
      _,
      options,
    ) {
      const body = JSON.stringify({ content: this.textSync(), ...options });
      return { status: 429, body, headers: { 'Retry-After': '7' } };
    });
  }

  beforeEach(() => fileStore.writeText('queue/a', '0123456789'));

  it('sends the file and the fields as a multipart form', async () => {
    echoUploads();

    const { body } = await fileStore.upload(request);

    expect(JSON.parse(body)).toMatchObject({
      content: '0123456789',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: { orgId: 'org' },
      headers: request.headers,
    });
  });

  it('sends only the requested range, and leaves no part file', async () => {
    echoUploads();

    const { body } = await fileStore.upload({ ...request, range: { offset: 4, length: 3 } });

    expect([JSON.parse(body).content, listCacheDirectory('transfers')]).toEqual(['456', []]);
  });

  it('resolves with a refusal and lower-case header names', async () => {
    echoUploads();

    const response = await fileStore.upload(request);

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '7' } });
  });

  it('rejects with transferFailed when aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const uploading = fileStore.upload({ ...request, signal: controller.signal });

    await expect(uploading).rejects.toMatchObject({ code: 'transferFailed' });
  });

  it('rejects with fileMissing for a deleted file', async () => {
    const uploading = fileStore.upload({ ...request, path: 'queue/none' });

    await expect(uploading).rejects.toMatchObject({ code: 'fileMissing' });
  });
});

describe('a download', () => {
  const download = () =>
    fileStore.download({ url: 'https://api.test/a', path: 'media/a', headers: {} });

  function respond(status: number, chunks: string[], contentLength = chunks.join('').length) {
    const remainingChunks = chunks.map((chunk) => new TextEncoder().encode(chunk));
    const read = async () => ({
      done: remainingChunks.length === 0,
      value: remainingChunks.shift(),
    });
    (fetch as jest.Mock).mockResolvedValue({
      status,
      headers: new Map([['content-length', String(contentLength)]]),
      body: { getReader: () => ({ read }) },
      text: async () => chunks.join(''),
    });
  }

  it('stores the chunks in order', async () => {
    respond(200, ['first ', 'second']);

    await download();

    expect(readDocument('media/a')).toBe('first second');
  });

  it('returns the body of an error response without storing it', async () => {
    respond(404, ['{"code":"notFound"}']);

    expect(await download()).toMatchObject({ status: 404, body: '{"code":"notFound"}' });
    expect(await fileStore.exists('media/a')).toBe(false);
  });

  it('keeps nothing of a truncated body', async () => {
    respond(200, ['half'], 8);

    await expect(download()).rejects.toMatchObject({ code: 'transferFailed' });
    expect([await fileStore.exists('media/a'), listCacheDirectory('transfers')]).toEqual([
      false,
      [],
    ]);
  });
});

describe('compression', () => {
  /** The saved file holds its save options. An undefined size fails to decode. */
  function decodeAs(decodedSize: ImageSize | undefined) {
    let size = decodedSize;
    const context = {
      resize(targetSize: ImageSize) {
        size = targetSize;
        return context;
      },
      async renderAsync() {
        if (!size) throw new Error('Could not load the image');
        const saveAsync = async (options: object) => ({
          ...size,
          uri: createCacheFile('saved.jpg', JSON.stringify(options)).uri,
        });
        return { ...size, saveAsync, release() {} };
      },
      release() {},
    };
    jest
      .mocked(ImageManipulator.manipulate)
      .mockReturnValue(context as unknown as ImageManipulatorContext);
  }

  const compress = () => imageCompressor.compress('queue/raw.heic', 'queue/photo.jpg');

  beforeEach(() => fileStore.writeText('queue/raw.heic', 'raw'));

  it.each([
    [4032, 3024, 2560, 1920],
    [3024, 4032, 1920, 2560],
    [800, 600, 800, 600],
  ])('makes %d × %d into %d × %d', async (width, height, expectedWidth, expectedHeight) => {
    decodeAs({ width, height });

    expect(await compress()).toEqual({ width: expectedWidth, height: expectedHeight });
  });

  it('stores a JPEG at quality 0.8', async () => {
    decodeAs({ width: 800, height: 600 });

    await compress();

    expect(JSON.parse(readDocument('queue/photo.jpg'))).toEqual({ format: 'jpeg', compress: 0.8 });
  });

  it('reports a format that the phone cannot decode', async () => {
    decodeAs(undefined);

    await expect(compress()).rejects.toMatchObject({ code: 'unreadableImage' });
  });
});

describe('sharing a file', () => {
  it('hands the system a copy under the given name', async () => {
    await fileStore.writeText('media/key.original', 'report');

    await sharing.shareFile({
      path: 'media/key.original',
      fileName: 'Flat 1.pdf',
      mimeType: 'application/pdf',
    });

    const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
    expect([sharedFile.name, sharedFile.textSync()]).toEqual(['Flat 1.pdf', 'report']);
  });

  it.each([
    ['../../x.html', '_.._x.html'],
    ['Łazienka 50%.pdf', 'Łazienka 50_.pdf'],
    ['..', 'File'],
    [`${'a'.repeat(250)}.pdf`, `${'a'.repeat(58)}.pdf`],
  ])('makes the name %p safe', (fileName, expectedName) => {
    expect(sanitiseFileName(fileName)).toBe(expectedName);
  });
});
