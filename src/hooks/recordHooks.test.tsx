import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createSyncedSite, type SyncedSite } from '../../test/builders/syncedSite';
import { dropRequest, interceptRoute } from '../../test/builders/testPhone';
import { usePermissions } from './usePermissions';
import { useChildren, useLazyChildren, useMembers, useRecord } from './useRecords';
import { useSnag, useSnagCounts } from './useSnags';
import { useUploadStatus } from './useSync';
import { WorkspaceProvider } from './useWorkspace';

/** Returns every value that `useValue` has rendered. */
function recordRenders<Value>({ server, account, phone }: SyncedSite, useValue: () => Value) {
  const { memberships } = server.getMe(account);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <WorkspaceProvider
      workspace={phone.workspace}
      memberships={memberships}
      currentOrgId={account.orgId}
    >
      {children}
    </WorkspaceProvider>
  );
  const values: Value[] = [];
  renderHook(() => values.push(useValue()), { wrapper });
  return values;
}

describe('record hooks', () => {
  it('re-render only what shows an edited pin or its counts', async () => {
    const site = await createSyncedSite();
    const { phone, seed, gallery, photo, pin } = site;
    const siblingPin = seed.createPin(photo.id);
    const otherPhoto = seed.createPhoto(gallery.id);
    await phone.sync();
    const editedCounts = recordRenders(site, () => useSnagCounts({ type: 'photo', id: photo.id }));
    const unaffectedValues = recordRenders(site, () => [
      useSnag(siblingPin.id),
      useRecord('photo', photo.id),
      useChildren('photo', gallery.id),
      useSnagCounts({ type: 'photo', id: otherPhoto.id }),
      usePermissions({ type: 'pin', id: pin.id }),
      useUploadStatus('photo', photo.id),
      useMembers(),
    ]);

    await act(() => phone.actions.setPinStatus([pin.id], 'resolved'));
    await act(() => phone.sync());

    expect(editedCounts).toMatchObject([{ open: 2 }, { open: 1, resolved: 1 }]);
    expect(unaffectedValues).toHaveLength(1);
  });

  it('load a pin’s stored notes on first use', async () => {
    const site = await createSyncedSite();
    site.seed.createPinNote(site.pin.id, { text: 'Stored' });
    await site.phone.sync();
    await site.phone.restart();

    const noteLists = recordRenders(site, () => useLazyChildren('pinNote', site.pin.id).records);

    await waitFor(() => expect(noteLists).toMatchObject([undefined, [{ text: 'Stored' }]]));
  });

  it('follow an upload through a failure to the server', async () => {
    const site = await createSyncedSite();
    const { phone, gallery, advanceTime } = site;
    const photoId = await phone.takePhoto(gallery.id);
    const states = recordRenders(site, () => useUploadStatus('photo', photoId).state);

    phone.interceptor = interceptRoute('/media', dropRequest);
    await act(() => phone.sync());
    const stateAfterFailure = states.at(-1);
    phone.interceptor = undefined;
    advanceTime(5000);
    await act(() => phone.sync());

    expect([states[0], stateAfterFailure, states.at(-1)]).toEqual(['local', 'failed', 'uploaded']);
  });

  it('withdraw editing when the record’s project is archived', async () => {
    const site = await createSyncedSite();
    const values = recordRenders(
      site,
      () => usePermissions({ type: 'pin', id: site.pin.id }).canEdit,
    );

    site.seed.update('project', site.project.id, { archived: true });
    await act(() => site.phone.sync());

    expect(values).toEqual([true, false]);
  });
});
