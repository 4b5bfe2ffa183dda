import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import type { Schemas } from '@/types/api';

const FORMATS = [
  { value: 'pdf', label: 'PDF', icon: FileText },
  { value: 'xlsx', label: 'Spreadsheet', icon: FileSpreadsheet },
] as const;

const FORMAT_DESCRIPTIONS = {
  pdf: 'Totals, then every photo with its pins.',
  xlsx: 'One row for each snag, to sort and filter in Excel.',
};

export interface ReportChoices {
  format: Schemas['ReportFormat'];
  includeInternalNotes: boolean;
}

interface ReportOptionsProps {
  value: ReportChoices;
  onChange: (value: ReportChoices) => void;
}

export function ReportOptions({ value, onChange }: ReportOptionsProps) {
  return (
    <>
      <View className="gap-2">
        <SegmentedControl
          label="Format"
          options={FORMATS}
          value={value.format}
          onChange={(format) => onChange({ ...value, format })}
        />
        <Text variant="caption">{FORMAT_DESCRIPTIONS[value.format]}</Text>
      </View>
      <SwitchRow
        label="Include internal notes"
        description="Leave off for a client or a trade"
        value={value.includeInternalNotes}
        onValueChange={(includeInternalNotes) => onChange({ ...value, includeInternalNotes })}
      />
    </>
  );
}
