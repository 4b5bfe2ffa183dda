import FileCheck from 'lucide-react-native/icons/file-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Spinner } from '@/components/common/Spinner';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReport } from '@/hooks/useReports';
import type { Schemas } from '@/types/api';
import { describeError } from '@/utils/describeError';

import { ShareFileButton } from './ShareFileButton';

const MIME_TYPES: Record<Schemas['ReportFormat'], string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

interface ReportProgressProps {
  reportId: string;
  format: Schemas['ReportFormat'];
  /** Starts a new job with the same options. */
  onRestart: () => Promise<void>;
}

/** Follows a report job, and opens the share sheet when its file is ready. */
export function ReportProgress({ reportId, format, onRestart }: ReportProgressProps) {
  const { data: report, error, refetch } = useReport(reportId);
  const hasJobFailed = report?.status === 'failed';
  const retry = useAsyncAction(() => (hasJobFailed ? onRestart() : refetch()));

  if (report?.blobKey) {
    const { blobKey, fileName } = report;
    return (
      <>
        <Card className="px-4 py-1">
          <ListRow
            leading={<Avatar name={fileName} icon={FileCheck} />}
            title={fileName}
            subtitle="Ready to send or save"
          />
        </Card>
        <ShareFileButton
          label="Share report"
          file={{ blobKey, fileName, mimeType: MIME_TYPES[format] }}
          startsOnMount
        />
      </>
    );
  }

  if (hasJobFailed || error) {
    const message = hasJobFailed ? "The report couldn't be created." : describeError(error);
    return (
      <>
        <Notice tone="danger" message={message} />
        <Button label="Retry" icon={RefreshCw} isLoading={retry.isRunning} onPress={retry.run} />
      </>
    );
  }

  return (
    <Card className="gap-1 px-4 pb-5 pt-1">
      <ListRow
        title="Creating your report"
        subtitle="Keep this open. A large report can take a minute."
        trailing={<Spinner />}
      />
      <ProgressBar progress={report?.progress ?? 0} label="Report progress" />
    </Card>
  );
}
