import { useNavigation } from '@react-navigation/native';

import { TextPromptSheet } from '@/components/common/TextPromptSheet';
import { showToast } from '@/components/common/Toast';
import fieldLimits from '@/constants/fieldLimits.json';
import { useActions } from '@/hooks/useWorkspace';
import type { Project } from '@/types/records';
import { foldText } from '@/utils/text';

interface DeleteProjectSheetProps {
  project: Project;
  isVisible: boolean;
  onClose: () => void;
}

/** Deletes the project once its name is typed, then leaves its screen. */
export function DeleteProjectSheet({ project, ...props }: DeleteProjectSheetProps) {
  const navigation = useNavigation();
  const { deleteProject } = useActions();
  return (
    <TextPromptSheet
      title="Delete this project?"
      description="Its galleries, photos, pins and notes are deleted for everyone, and its share links stop working. This can't be undone."
      label={`Type “${project.name}” to confirm`}
      submitLabel="Delete project"
      isDestructive
      requiredMessage="Type the project's name."
      maxLength={fieldLimits.projectName}
      validate={(text) =>
        foldText(text) === foldText(project.name) ? undefined : "That isn't the project's name."
      }
      onSubmit={async () => {
        await deleteProject(project.id);
        showToast('Project deleted.');
        navigation.goBack();
      }}
      {...props}
    />
  );
}
