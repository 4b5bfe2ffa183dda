import { useState } from 'react';

import { Text } from '@/components/common/Text';
import { TextPromptSheet } from '@/components/common/TextPromptSheet';
import { Touchable } from '@/components/common/Touchable';
import fieldLimits from '@/constants/fieldLimits.json';
import { useActions } from '@/hooks/useWorkspace';
import type { Snag } from '@/types/records';

export function PinTitle({ snag, canEdit }: { snag: Snag; canEdit: boolean }) {
  const actions = useActions();
  const [isEditing, setIsEditing] = useState(false);
  const { title } = snag.task;
  const heading = (
    <Text variant="title" role="heading" color={title ? 'text' : 'textSecondary'}>
      {title ?? (canEdit ? 'Add a title' : 'No title')}
    </Text>
  );

  return (
    <>
      {canEdit ? (
        <Touchable
          aria-label={title ? `Edit title: ${title}` : 'Add a title'}
          hitSlop={12}
          onPress={() => setIsEditing(true)}
        >
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      <TextPromptSheet
        isVisible={isEditing}
        title="Title"
        label="What needs fixing?"
        submitLabel="Save"
        initialText={title}
        maxLength={fieldLimits.snagTitle}
        onSubmit={(text) => actions.updateTasks([snag.id], { title: text })}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
