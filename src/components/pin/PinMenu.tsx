import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { OptionSheet } from '@/components/common/OptionSheet';
import { useActions } from '@/hooks/useWorkspace';
import type { Snag } from '@/types/records';
import { canChangeOwned, type Permissions } from '@/utils/permissions';

import { PinHistorySheet } from './PinHistorySheet';

interface PinMenuProps {
  snag: Snag;
  permissions: Permissions;
  onDelete: () => void;
}

export function PinMenu({ snag, permissions, onDelete }: PinMenuProps) {
  const actions = useActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'history' | 'delete'>();
  const close = () => setOpenSheet(undefined);
  const { number } = snag.pin;

  return (
    <>
      <IconButton icon={Ellipsis} label="Pin options" onPress={() => setOpenSheet('menu')} />
      <OptionSheet
        isVisible={openSheet === 'menu'}
        title="Pin options"
        onClose={close}
        options={[
          { label: 'History', icon: History, onPress: () => setOpenSheet('history') },
          canChangeOwned(permissions, snag.pin) && {
            label: 'Delete pin',
            icon: Trash2,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <PinHistorySheet isVisible={openSheet === 'history'} snag={snag} onClose={close} />
      <ConfirmDialog
        isVisible={openSheet === 'delete'}
        title={`Delete pin ${number}?`}
        message="Its notes and attachments are deleted with it, for everyone. This can't be undone."
        confirmLabel="Delete pin"
        onConfirm={() => actions.deletePin(snag.id).then(onDelete)}
        onClose={close}
      />
    </>
  );
}
