import { useRef } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useLazyChildren } from '@/hooks/useRecords';
import type { Permissions } from '@/utils/permissions';

import { NoteRow } from './NoteRow';

interface NoteThreadProps {
  pinId: string;
  permissions: Permissions;
  /** Called once a note that was added to the open thread has been laid out. */
  onGrow: () => void;
}

export function NoteThread({ pinId, permissions, onGrow }: NoteThreadProps) {
  const { records: notes, hasFailed, retry } = useLazyChildren('pinNote', pinId);
  const shownCount = useRef(Infinity);
  if (hasFailed) {
    return (
      <View className="gap-2">
        <Notice tone="danger" message="The notes saved on this phone couldn't be read." />
        <Button label="Retry" variant="secondary" size="medium" onPress={retry} />
      </View>
    );
  }
  if (!notes) return <Skeleton className="h-11 rounded-input" />;

  function reportGrowth(noteCount: number) {
    if (noteCount > shownCount.current) onGrow();
    shownCount.current = noteCount;
  }

  return (
    <View className="gap-3.5" onLayout={() => reportGrowth(notes.length)}>
      {notes.length === 0 && <Text color="textSecondary">No notes yet.</Text>}
      {notes.map((note) => (
        <NoteRow key={note.id} note={note} permissions={permissions} />
      ))}
    </View>
  );
}
