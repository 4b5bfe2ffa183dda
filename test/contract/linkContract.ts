import { buildUpdateOp, type CreateFields } from '../builders/ops';
import { expectError, parseResponse, type ContractContext } from './contractUser';

export function describeLinks(context: ContractContext): void {
  async function createLink(fields?: CreateFields<'shareLink'>) {
    const records = await context.owner.createPinWithAncestors();
    const galleryId = records.gallery.id;
    const link = await context.owner.createRecord('shareLink', { galleryId, ...fields });
    const { http } = context.target;
    const url = `/s/${link.token}`;
    const requestView = () => http.get(url, { headers: { Accept: 'application/json' } });
    return {
      ...records,
      link,
      requestView,
      getView: async () => parseResponse('LinkView', await requestView()),
      postComment: (comment?: { text?: string; pinId?: string }) =>
        http.post(`${url}/comments`, { name: 'Priya', text: 'Still marked', ...comment }),
      postFixReport: () => {
        const form = new FormData();
        form.append('name', 'Tom');
        return http.post(`${url}/pins/${records.pin.id}/fix-reports`, form);
      },
    };
  }

  it('shows the gallery, its photos and its pins without a session', async () => {
    const { gallery, photo, getView } = await createLink();

    expect(await getView()).toMatchObject({
      galleryName: gallery.name,
      photos: [{ id: photo.id, pins: [{ number: 1, x: 0.5, y: 0.5, state: 'open' }] }],
    });
  });

  it('shows only the team notes that are shared', async () => {
    const { pin, getView } = await createLink();
    await context.owner.createRecord('pinNote', { pinId: pin.id, text: 'Internal' });
    await context.owner.createRecord('pinNote', { pinId: pin.id, text: 'Booked', isShared: true });

    expect((await getView()).photos[0]?.pins[0]?.comments).toMatchObject([{ text: 'Booked' }]);
  });

  it("omits the photos that have no snag of the link's trade", async () => {
    const { gallery, photo, pin, getView } = await createLink({ trade: 'painter' });
    await context.owner.createPhoto(gallery.id);
    await context.owner.applyOp(buildUpdateOp('pinTask', pin, { trade: 'Painter' }));

    expect((await getView()).photos).toMatchObject([{ id: photo.id }]);
  });

  it('makes a revoked link unavailable', async () => {
    const { link, requestView } = await createLink();

    await context.owner.applyOp(buildUpdateOp('shareLink', link, { revoked: true }));

    expectError(await requestView(), 404, 'linkUnavailable');
  });

  it('syncs a comment on a pin as a client note', async () => {
    const { link, pin, postComment } = await createLink();

    const comment = parseResponse('LinkComment', await postComment({ pinId: pin.id }));

    expect(await context.viewer.pullRecord('pinNotes', comment.id)).toMatchObject({
      pinId: pin.id,
      source: 'client',
      clientName: 'Priya',
      shareLinkId: link.id,
    });
  });

  it('strips only HTML tags from a comment', async () => {
    const { postComment } = await createLink();

    const response = await postComment({ text: '<b>gap</b> <3mm & a < b > c' });

    expect(parseResponse('LinkComment', response).text).toBe('gap <3mm & a < b > c');
  });

  it('refuses the eleventh comment in a minute', async () => {
    const { link, postComment } = await createLink();
    for (let count = 0; count < 10; count += 1) await postComment();

    expectError(await postComment(), 429, 'rateLimited');
    expect((await context.owner.pullRecord('shareLinks', link.id))?.commentCount).toBe(10);
  });

  it('closes comments in an archived project', async () => {
    const { project, postComment } = await createLink();

    await context.owner.applyOp(buildUpdateOp('project', project, { archived: true }));

    expectError(await postComment(), 403, 'commentsClosed');
  });

  it('keeps a snag open and ready to check after a fix report', async () => {
    const { postFixReport, getView } = await createLink({ allowFixReports: true });

    await postFixReport();

    const { photos } = await getView();
    expect(photos[0]?.pins).toMatchObject([{ status: 'open', state: 'readyToCheck' }]);
  });

  it('refuses a second fix report while the first awaits a check', async () => {
    const { postFixReport } = await createLink({ allowFixReports: true });
    await postFixReport();

    expectError(await postFixReport(), 409, 'conflict');
  });

  it('refuses a fix report on a link that does not allow them', async () => {
    const { postFixReport } = await createLink();

    expectError(await postFixReport(), 404, 'notFound');
  });
}
