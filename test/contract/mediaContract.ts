import { randomUUID } from 'node:crypto';

import fieldLimits from '@/constants/fieldLimits.json';

import { expectError, parseResponse, type ContractContext } from './contractUser';

const CONTENT = Buffer.from('first-part|other-part|final-part|');
const PART_SIZE = 11;

export function describeMedia(context: ContractContext): void {
  async function downloadText(blobKey: string): Promise<string> {
    const response = await context.target.http.get(`/media/${blobKey}`, {
      headers: { Authorization: `Bearer ${context.viewer.session.token}` },
      responseType: 'arraybuffer',
    });
    return Buffer.from(response.data).toString();
  }

  /** Sends the parts of one upload in the given order, and returns each response. */
  async function sendParts(partIndexes: number[]) {
    const upload = { uploadId: randomUUID(), totalSize: CONTENT.length };
    const responses = [];
    for (const index of partIndexes) {
      const offset = index * PART_SIZE;
      const bytes = CONTENT.subarray(offset, offset + PART_SIZE);
      responses.push(await context.owner.sendFile(bytes, { ...upload, offset }));
    }
    return responses;
  }

  it('serves a file that was uploaded whole to any member', async () => {
    const blobKey = await context.owner.uploadBlob(CONTENT);

    expect(await downloadText(blobKey)).toBe(CONTENT.toString());
  });

  it("hides a file from another organisation's user", async () => {
    const blobKey = await context.owner.uploadBlob();

    expectError(await context.outsider.sendRequest('get', `/media/${blobKey}`), 404, 'notFound');
  });

  it('refuses an upload by a user who is not a member', async () => {
    const outsider = context.outsider.switchOrganisation(context.owner.orgId);

    expectError(await outsider.sendFile(CONTENT), 403, 'forbidden');
  });

  it('reports progress until the last part', async () => {
    expect(await sendParts([0, 1, 2])).toMatchObject([
      { status: 202, data: { receivedBytes: PART_SIZE } },
      { status: 202, data: { receivedBytes: 2 * PART_SIZE } },
      { status: 201 },
    ]);
  });

  it('assembles the file when a part is repeated', async () => {
    const responses = await sendParts([0, 1, 1, 2]);

    expect(await downloadText(responses.at(-1)?.data.blobKey)).toBe(CONTENT.toString());
  });

  it('answers a part that leaves a gap with the offset to resume from', async () => {
    const responses = await sendParts([0, 2]);

    expect(responses.at(-1)).toMatchObject({ status: 202, data: { receivedBytes: PART_SIZE } });
  });

  it('returns the same key when the last part is repeated', async () => {
    const responses = await sendParts([0, 1, 2, 2]);

    const [first, repeated] = responses.slice(2).map((item) => parseResponse('StoredMedia', item));
    expect(repeated).toEqual(first);
  });

  it('refuses a file above the size limit at its first part', async () => {
    const part = { uploadId: randomUUID(), offset: 0, totalSize: fieldLimits.fileSize + 1 };

    expectError(await context.owner.sendFile(CONTENT, part), 413, 'tooLarge');
  });
}
