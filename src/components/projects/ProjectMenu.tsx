import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { OptionSheet } from '@/components/common/OptionSheet';
import { showToast } from '@/components/common/Toast';
import { ExportProjectSheet } from '@/components/reports/ExportProjectSheet';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePermissions } from '@/hooks/usePermissions';
import { useActions } from '@/hooks/useWorkspace';
import type { Project } from '@/types/records';

import { DeleteProjectSheet } from './DeleteProjectSheet';
import { ProjectFormSheet } from './ProjectFormSheet';
import { useKeepOnPhoneOption } from './useKeepOnPhoneOption';

type ProjectSheet = 'menu' | 'rename' | 'export' | 'archive' | 'delete';

/** The header's menu button, with the sheets that it opens. */
export function ProjectMenu({ project }: { project: Project }) {
  const navigation = useNavigation();
  const { canEdit, isOwner } = usePermissions({ type: 'project', id: project.id });
  const { updateProject } = useActions();
  const keepOnPhoneOption = useKeepOnPhoneOption(project.id);
  const [openSheet, setOpenSheet] = useState<ProjectSheet>();
  const getSheetProps = (sheet: ProjectSheet) => ({
    isVisible: openSheet === sheet,
    onClose: () => setOpenSheet(undefined),
  });

  async function setArchived(archived: boolean) {
    await updateProject(project.id, { archived });
    showToast(archived ? 'Project archived.' : 'Project is active again.');
  }
  const unarchive = useAsyncAction(() => setArchived(false));

  return (
    <>
      <IconButton icon={Ellipsis} label="Project menu" onPress={() => setOpenSheet('menu')} />
      <OptionSheet
        title={project.name}
        options={[
          canEdit && { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
          keepOnPhoneOption,
          {
            label: 'Past sign-offs',
            icon: BadgeCheck,
            onPress: () => navigation.navigate('SignOffHistory', { projectId: project.id }),
          },
          isOwner && { label: 'Export', icon: FolderDown, onPress: () => setOpenSheet('export') },
          isOwner &&
            (project.archived
              ? { label: 'Unarchive', icon: ArchiveRestore, onPress: unarchive.run }
              : { label: 'Archive', icon: Archive, onPress: () => setOpenSheet('archive') }),
          isOwner && {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
        {...getSheetProps('menu')}
      />
      <ProjectFormSheet
        project={project}
        onSubmit={({ name, siteRef }) =>
          updateProject(project.id, { name, siteRef: siteRef || null })
        }
        {...getSheetProps('rename')}
      />
      <ConfirmDialog
        title={`Archive ${project.name}?`}
        message="It becomes read-only for everyone. Its share links keep working, but comments close. You can unarchive it at any time."
        confirmLabel="Archive project"
        isDestructive={false}
        onConfirm={() => setArchived(true)}
        {...getSheetProps('archive')}
      />
      <ExportProjectSheet project={project} {...getSheetProps('export')} />
      <DeleteProjectSheet project={project} {...getSheetProps('delete')} />
    </>
  );
}
