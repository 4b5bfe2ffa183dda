import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePermissions } from '@/hooks/usePermissions';
import { usePinSheetHeight } from '@/hooks/usePinSheetHeight';
import { useActions } from '@/hooks/useWorkspace';
import type { Snag } from '@/types/records';
import { describeReadOnly } from '@/utils/readOnlyText';

import { AttachButton } from './AttachButton';
import { AttachmentList } from './AttachmentList';
import { BeforeAndAfter } from './BeforeAndAfter';
import { EMPTY_NOTE_DRAFT, NoteComposer } from './NoteComposer';
import { NoteThread } from './NoteThread';
import { PinHeader } from './PinHeader';
import { PinMenu } from './PinMenu';
import { PinTitle } from './PinTitle';
import { StatusButtons } from './StatusButtons';
import { TaskChips, type TaskFields } from './TaskChips';

interface PinDetailSheetProps {
  isVisible: boolean;
  snag: Snag;
  /** The pin was deleted while its sheet was open, and `snag` is its last known state. */
  isDeleted: boolean;
  onClose: () => void;
}

export function PinDetailSheet({ isVisible, snag, isDeleted, onClose }: PinDetailSheetProps) {
  const actions = useActions();
  const permissions = usePermissions({ type: 'project', id: snag.project.id });
  const height = usePinSheetHeight();
  const scrollViewRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState(EMPTY_NOTE_DRAFT);
  const hasDraft = draft.text.trim() !== '';
  const canEdit = permissions.canEdit && !isDeleted;
  const canAddNote = permissions.canAddNote && !isDeleted;

  const taskUpdate = useAsyncAction((changes: TaskFields) =>
    actions.updateTasks([snag.id], changes),
  );
  const sending = useAsyncAction(
    async () => {
      await actions.addNote(snag.id, draft.text, { isShared: draft.isShared });
      setDraft((current) => (current === draft ? EMPTY_NOTE_DRAFT : current));
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={`Pin ${snag.pin.number}`}
      height={height}
      isBackdropClear
      hasUnsavedText={hasDraft}
      errorMessage={sending.errorMessage}
      scrollViewRef={scrollViewRef}
      onClose={onClose}
      header={
        <PinHeader snag={snag}>
          {!isDeleted && <PinMenu snag={snag} permissions={permissions} onDelete={onClose} />}
        </PinHeader>
      }
      footer={
        <>
          {(canAddNote || hasDraft) && (
            <NoteComposer
              draft={draft}
              canSend={canAddNote}
              isSending={sending.isRunning}
              attachButton={canEdit && <AttachButton pinId={snag.id} />}
              onChange={setDraft}
              onSend={sending.run}
            />
          )}
          {canEdit && !hasDraft && <StatusButtons snag={snag} />}
        </>
      }
    >
      {isDeleted && <Notice tone="warning" message="This pin has been deleted." />}
      {permissions.isArchived && <Notice message={describeReadOnly(permissions)} />}
      <PinTitle snag={snag} canEdit={canEdit} />
      <TaskChips task={snag.task} onChange={canEdit ? taskUpdate.run : undefined} />
      {!isDeleted && (
        <>
          <BeforeAndAfter snag={snag} />
          <AttachmentList pinId={snag.id} permissions={permissions} />
          <NoteThread
            pinId={snag.id}
            permissions={permissions}
            onGrow={() => scrollViewRef.current?.scrollToEnd()}
          />
        </>
      )}
    </Sheet>
  );
}
