import { FormSheet } from '@/components/common/FormSheet';
import { FormTextField } from '@/components/common/FormTextField';
import fieldLimits from '@/constants/fieldLimits.json';
import type { Project } from '@/types/records';

interface ProjectFormSheetProps {
  isVisible: boolean;
  /** The project to rename. Without it the sheet creates one. */
  project?: Project;
  /** A blank site reference is an empty string. */
  onSubmit: (values: { name: string; siteRef: string }) => unknown;
  onClose: () => void;
}

export function ProjectFormSheet({ project, ...props }: ProjectFormSheetProps) {
  return (
    <FormSheet
      title={project ? 'Rename project' : 'New project'}
      submitLabel={project ? 'Save' : 'Create project'}
      defaultValues={{ name: project?.name ?? '', siteRef: project?.siteRef ?? '' }}
      {...props}
    >
      {({ control, setFocus }, submit) => (
        <>
          <FormTextField
            control={control}
            name="name"
            label="Project name"
            placeholder="The site or the job"
            requiredMessage="Enter a name."
            maxLength={fieldLimits.projectName}
            autoFocus
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('siteRef')}
          />
          <FormTextField
            control={control}
            name="siteRef"
            label="Site reference (optional)"
            placeholder="Job or plot number"
            maxLength={fieldLimits.siteReference}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormSheet>
  );
}
