import { useState } from 'react';

import { DropdownButton } from '@/components/common/DropdownButton';
import { OptionSheet } from '@/components/common/OptionSheet';
import { useProjectSummaries } from '@/hooks/useRecords';
import type { Project } from '@/types/records';
import { joinDetails } from '@/utils/format';
import { countOutstanding } from '@/utils/snagState';

const ALL_PROJECTS_LABEL = 'All active projects';

interface ProjectSwitcherProps {
  /** Undefined stands for every active project. */
  project: Project | undefined;
  onChange: (projectId: string | undefined) => void;
}

export function ProjectSwitcher({ project: currentProject, onChange }: ProjectSwitcherProps) {
  const summaries = useProjectSummaries();
  const [isOpen, setIsOpen] = useState(false);
  const label = currentProject?.name ?? ALL_PROJECTS_LABEL;
  const projectOptions = [...summaries]
    .sort((first, second) => Number(first.project.archived) - Number(second.project.archived))
    .map(({ project, counts }) => ({
      key: project.id,
      label: project.name,
      description: joinDetails(project.archived && 'Archived', `${countOutstanding(counts)} open`),
      isSelected: project.id === currentProject?.id,
      onPress: () => onChange(project.id),
    }));

  return (
    <>
      <DropdownButton
        label={label}
        accessibilityLabel={`${label}, switch project`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title="Show snags in"
        options={[
          {
            label: ALL_PROJECTS_LABEL,
            isSelected: !currentProject,
            onPress: () => onChange(undefined),
          },
          ...projectOptions,
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
