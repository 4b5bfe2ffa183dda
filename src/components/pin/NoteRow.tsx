import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useRecord } from '@/hooks/useRecords';
import { useUserName } from '@/hooks/useUserName';
import { useActions } from '@/hooks/useWorkspace';
import type { PinNote } from '@/types/records';
import { formatShortTimestamp } from '@/utils/dates';
import { canUnshareNote, type Permissions } from '@/utils/permissions';

export function NoteRow({ note, permissions }: { note: PinNote; permissions: Permissions }) {
  const actions = useActions();
  const getUserName = useUserName();
  const isFromTrade = useRecord('shareLink', note.shareLinkId)?.trade !== undefined;
  const [isUnsharing, setIsUnsharing] = useState(false);
  const author = note.clientName ?? getUserName(note.authorUserId);
  const sharedTag = <Tag label="On links" icon={Link} />;

  return (
    <View testID="note" className="flex-row gap-2.5">
      <Avatar name={author} size="small" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="chip" weight="semibold" className="shrink">
            {author}
          </Text>
          {note.source === 'client' &&
            (isFromTrade ? (
              <Tag label="Trade" tone="warning" />
            ) : (
              <Tag label="Client" tone="info" />
            ))}
          {note.rejectsFix && <Tag label="Sent back" tone="accent" />}
          {canUnshareNote(permissions, note) ? (
            <Touchable
              aria-label="On links. Stop showing this note"
              hitSlop={13}
              onPress={() => setIsUnsharing(true)}
            >
              {sharedTag}
            </Touchable>
          ) : (
            note.isShared && sharedTag
          )}
          <Text variant="caption">{formatShortTimestamp(note.createdAt)}</Text>
        </View>
        <Text selectable>
          {note.reportsFix ? `Marked as fixed. ${note.text}`.trim() : note.text}
        </Text>
      </View>
      <ConfirmDialog
        isVisible={isUnsharing}
        title="Stop showing this note on links?"
        message="Your team will still see it. It can't be put back on links."
        confirmLabel="Stop showing"
        isDestructive={false}
        onConfirm={() => actions.unshareNote(note.id)}
        onClose={() => setIsUnsharing(false)}
      />
    </View>
  );
}
