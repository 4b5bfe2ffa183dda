import { useState } from 'react';

import { FormSheet } from '@/components/common/FormSheet';
import { Sheet } from '@/components/common/Sheet';
import { CompanyNameField } from '@/components/organisation/CompanyNameField';
import { useCompanyNamePrompt } from '@/hooks/useCompanyNamePrompt';
import { useStartReport, type ReportRequest } from '@/hooks/useReports';

import { ReportOptions, type ReportChoices } from './ReportOptions';
import { ReportProgress } from './ReportProgress';
import { ServerFileNotice } from './ServerFileNotice';

const DEFAULT_CHOICES: ReportChoices = { format: 'pdf', includeInternalNotes: false };

interface ReportSheetProps {
  isVisible: boolean;
  /** Says what the report covers. */
  scopeName: string;
  scope: Pick<ReportRequest, 'projectId' | 'galleryId' | 'pinIds' | 'filterDescription'>;
  onClose: () => void;
}

/** Asks for a report's options, then shows its progress in a second sheet. Keep it mounted. */
export function ReportSheet({ scopeName, scope, isVisible, onClose }: ReportSheetProps) {
  const companyNamePrompt = useCompanyNamePrompt();
  const startReport = useStartReport();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [job, setJob] = useState<{ reportId: string; request: ReportRequest }>();

  // Internal notes are requested afresh for each report.
  function closeOptions() {
    setChoices(DEFAULT_CHOICES);
    onClose();
  }

  async function startJob(request: ReportRequest) {
    setJob({ reportId: await startReport(request), request });
  }

  return (
    <>
      <FormSheet
        isVisible={isVisible}
        title="Report"
        subtitle={scopeName}
        submitLabel="Create report"
        defaultValues={{ companyName: '' }}
        onSubmit={async ({ companyName }) => {
          await companyNamePrompt.save(companyName);
          await startJob({ ...scope, ...choices });
        }}
        onClose={closeOptions}
      >
        {({ control }) => (
          <>
            <ServerFileNotice fileKind="report" />
            <ReportOptions value={choices} onChange={setChoices} />
            <CompanyNameField control={control} name="companyName" />
          </>
        )}
      </FormSheet>
      <Sheet
        isVisible={job !== undefined}
        title="Your report"
        subtitle={scopeName}
        onClose={() => setJob(undefined)}
      >
        {job && (
          <ReportProgress
            reportId={job.reportId}
            format={job.request.format}
            onRestart={() => startJob(job.request)}
          />
        )}
      </Sheet>
    </>
  );
}
