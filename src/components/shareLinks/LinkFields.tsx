import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { FormSwitchRow } from '@/components/common/FormSwitchRow';
import { FormTextField } from '@/components/common/FormTextField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SelectField } from '@/components/common/SelectField';
import { DatePickerSheet } from '@/components/pickers/DatePickerSheet';
import { TradePickerSheet } from '@/components/pickers/TradePickerSheet';
import fieldLimits from '@/constants/fieldLimits.json';
import { formatDate, toIsoDate } from '@/utils/dates';
import { getExpiryTimestamp } from '@/utils/shareLinks';

import type { LinkFormValues } from './linkFormValues';

const AUDIENCES = [
  { value: 'client', label: 'For a client' },
  { value: 'trade', label: 'For a trade' },
] as const;

type FieldProps = { control: Control<LinkFormValues> };

/** A link's audience and trade are fixed once it exists, so only a new link shows them. */
export function LinkFields({ control, isNew }: FieldProps & { isNew: boolean }) {
  const isForTrade = useWatch({ control, name: 'audience' }) === 'trade';
  return (
    <>
      {isNew && <AudienceField control={control} />}
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder={isForTrade ? "The firm's name" : "The client's name"}
        requiredMessage="Say who the link is for."
        maxLength={fieldLimits.linkLabel}
      />
      {isNew && isForTrade && <TradeField control={control} />}
      <View>
        <FormSwitchRow
          control={control}
          name="allowDownload"
          label="Allow downloads"
          description="Full-size photos and a PDF report."
        />
        {isForTrade ? (
          <FormSwitchRow
            key="fix"
            control={control}
            name="allowFixReports"
            label="Can mark as fixed"
            description="You check each fix before it's resolved."
          />
        ) : (
          <FormSwitchRow
            key="signOff"
            control={control}
            name="allowSignOff"
            label="Can sign off"
            description="With a signature, in their browser."
          />
        )}
      </View>
      <ExpiryField control={control} />
    </>
  );
}

function AudienceField({ control }: FieldProps) {
  const { field } = useController({ control, name: 'audience' });
  return (
    <SegmentedControl
      label="Kind of link"
      options={AUDIENCES}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function TradeField({ control }: FieldProps) {
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'trade',
    rules: {
      validate: (trade, { audience }) =>
        audience !== 'trade' || trade !== null || 'Choose whose snags the link shows.',
    },
  });
  const trade = field.value ?? undefined;
  return (
    <>
      <SelectField
        label="Trade"
        value={trade}
        placeholder="Choose a trade"
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      <TradePickerSheet
        isVisible={isPicking}
        value={trade}
        onSelect={field.onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

function ExpiryField({ control }: FieldProps) {
  const [isPicking, setIsPicking] = useState(false);
  const { field } = useController({ control, name: 'expiresAt' });
  const lastDate = field.value === null ? undefined : toIsoDate(parseISO(field.value));
  return (
    <>
      <SelectField
        label="Expires"
        value={lastDate && `After ${formatDate(lastDate)}`}
        placeholder="Never"
        onPress={() => setIsPicking(true)}
      />
      <DatePickerSheet
        isVisible={isPicking}
        title="Last day the link works"
        clearLabel="Never expires"
        minimumDate={toIsoDate(new Date())}
        value={lastDate}
        onSelect={(date) => field.onChange(date && getExpiryTimestamp(date))}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
