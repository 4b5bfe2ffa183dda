import { createSyncedSite } from '../../test/builders/syncedSite';
import type { TestPhone } from '../../test/builders/testPhone';

const CENTRE = { x: 0.5, y: 0.5 };
const DAY_MS = 86_400_000;

async function syncInTurn(...phones: TestPhone[]) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

async function createSiteWithTwoPhones() {
  const site = await createSyncedSite();
  const emptyPhoto = site.seed.createPhoto(site.gallery.id);
  await site.phone.sync();
  return { ...site, emptyPhoto, otherPhone: (await site.addPhone()).phone };
}

describe('pin numbers', () => {
  it('become 1 and 2 when two offline phones both create pin 1', async () => {
    const { phone, otherPhone, emptyPhoto } = await createSiteWithTwoPhones();
    const firstId = await phone.actions.createPin(emptyPhoto.id, CENTRE);
    const secondId = await otherPhone.actions.createPin(emptyPhoto.id, CENTRE);
    const provisionalNumber = otherPhone.getRecord('pin', secondId)?.number;

    await syncInTurn(phone, otherPhone);

    expect(provisionalNumber).toBe(1);
    expect(await phone.listChildren('pin', emptyPhoto.id)).toMatchObject([
      { id: firstId, number: 1 },
      { id: secondId, number: 2 },
    ]);
    expect(otherPhone.notices).toEqual([{ type: 'pinRenumbered', message: 'Pin 1 is now pin 2.' }]);
  });

  it.each(['offline', 'after a sync'])('are not reused when a pin is deleted %s', async (when) => {
    const { phone, emptyPhoto } = await createSiteWithTwoPhones();
    await phone.actions.deletePin(await phone.actions.createPin(emptyPhoto.id, CENTRE));
    if (when !== 'offline') await phone.sync();

    const pinId = await phone.actions.createPin(emptyPhoto.id, CENTRE);
    const provisionalNumber = phone.getRecord('pin', pinId)?.number;
    await phone.sync();

    expect([provisionalNumber, phone.getRecord('pin', pinId)?.number]).toEqual([2, 2]);
  });

  it('differ for two taps that do not wait for each other', async () => {
    const { phone, emptyPhoto } = await createSiteWithTwoPhones();

    await Promise.all([1, 2].map(() => phone.actions.createPin(emptyPhoto.id, CENTRE)));

    expect(await phone.listChildren('pin', emptyPhoto.id)).toMatchObject([
      { number: 1 },
      { number: 2 },
    ]);
  });
});

describe('concurrent edits', () => {
  it('keep both a resolve and a new due date made offline on two phones', async () => {
    const { phone, otherPhone, pin } = await createSiteWithTwoPhones();
    await phone.actions.setPinStatus([pin.id], 'resolved');
    await otherPhone.actions.updateTasks([pin.id], { dueDate: '2027-04-01' });

    await syncInTurn(otherPhone, phone);

    for (const eachPhone of [phone, otherPhone]) {
      expect(eachPhone.getRecord('pin', pin.id)?.status).toBe('resolved');
      expect(eachPhone.getRecord('pinTask', pin.id)?.dueDate).toBe('2027-04-01');
      expect(eachPhone.issues).toEqual([]);
    }
  });

  it('keep the later edit and list the earlier one with its text', async () => {
    const { phone, otherPhone, gallery } = await createSiteWithTwoPhones();
    await phone.actions.updateGallery(gallery.id, { name: 'Earlier' });
    await otherPhone.actions.updateGallery(gallery.id, { name: 'Later' });

    await syncInTurn(otherPhone, phone);

    expect(phone.getRecord('gallery', gallery.id)?.name).toBe('Later');
    expect(phone.issues).toMatchObject([
      { reason: 'superseded', isRejected: true, text: 'Earlier' },
    ]);
  });

  it('let a retried superseded edit win', async () => {
    const { phone, otherPhone, gallery } = await createSiteWithTwoPhones();
    await phone.actions.updateGallery(gallery.id, { name: 'Earlier' });
    await otherPhone.actions.updateGallery(gallery.id, { name: 'Later' });
    await syncInTurn(otherPhone, phone);

    await phone.workspace.issueActions.retryAll();
    await syncInTurn(phone, otherPhone);

    expect(otherPhone.getRecord('gallery', gallery.id)?.name).toBe('Earlier');
    expect(phone.issues).toEqual([]);
  });

  it('list no issue when both phones made the same change', async () => {
    const { phone, otherPhone, pin } = await createSiteWithTwoPhones();
    await phone.actions.setPinStatus([pin.id], 'resolved');
    await otherPhone.actions.setPinStatus([pin.id], 'resolved');

    await syncInTurn(otherPhone, phone);

    expect(phone.status).toMatchObject({ pendingCount: 0, issueCount: 0 });
  });

  it('let an edit beat the version it was made on when the clock is a day slow', async () => {
    const { phone, gallery, listOnServer } = await createSyncedSite();
    phone.clockSkewMs = -DAY_MS;

    await phone.actions.updateGallery(gallery.id, { name: 'Flat 9' });
    await phone.sync();

    expect(listOnServer('galleries')).toMatchObject([{ name: 'Flat 9' }]);
  });

  it('stamp edits with the server’s time once a pull has measured a fast clock', async () => {
    const { phone, otherPhone, gallery, listOnServer } = await createSiteWithTwoPhones();
    phone.clockSkewMs = DAY_MS;
    await phone.sync();
    await phone.restart();
    await phone.actions.updateGallery(gallery.id, { name: 'Earlier' });
    await otherPhone.actions.updateGallery(gallery.id, { name: 'Later' });

    await syncInTurn(otherPhone, phone);

    expect(listOnServer('galleries')).toMatchObject([{ name: 'Later' }]);
  });
});
