import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { getProjectExportFile } from '@/hooks/useReports';
import type { Project } from '@/types/records';

import { ServerFileNotice } from './ServerFileNotice';
import { ShareFileButton } from './ShareFileButton';

interface ExportProjectSheetProps {
  project: Project;
  isVisible: boolean;
  onClose: () => void;
}

export function ExportProjectSheet({ project, ...props }: ExportProjectSheetProps) {
  return (
    <Sheet
      title="Export project"
      subtitle={project.name}
      footer={<ShareFileButton label="Download ZIP" file={getProjectExportFile(project)} />}
      {...props}
    >
      <ServerFileNotice fileKind="export" />
      <Text color="textSecondary">
        One ZIP file with every photo and attachment, the snag spreadsheet and the sign-off
        certificates. It can be large, so Wi-Fi is best.
      </Text>
    </Sheet>
  );
}
