import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { RecordList } from '@/components/common/RecordList';
import { Text } from '@/components/common/Text';
import { TotalsCard } from '@/components/common/TotalsCard';
import { SnagRow } from '@/components/snags/SnagRow';
import { useSignOffForm } from '@/hooks/useSignOffForm';
import { useToday } from '@/hooks/useToday';
import type { HandoverScope } from '@/store/actions/handoverActions';

import { DiscardSignOffDialog } from './DiscardSignOffDialog';
import { SignerFields } from './SignerFields';

/** A longer list starts collapsed, so that the signature is within reach. */
const COLLAPSED_ROW_COUNT = 10;

function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={40} {...props} />;
}

interface SignOffFormProps {
  scope: HandoverScope;
  scopeName: string;
}

export function SignOffForm({ scope, scopeName }: SignOffFormProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { form, submission, declaration, outstandingSnags, resolvedCount } = useSignOffForm(
    scope,
    scopeName,
  );
  const { isDirty, isSubmitSuccessful } = form.formState;
  const outstandingCount = outstandingSnags.length;
  const [isExpanded, setIsExpanded] = useState(false);
  const listedSnags = isExpanded
    ? outstandingSnags
    : outstandingSnags.slice(0, COLLAPSED_ROW_COUNT);

  // An effect, so that the discard dialog has stopped guarding the screen by then. `popTo`
  // replaces this screen when the history is not already below it.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.dispatch(StackActions.popTo('SignOffHistory', scope));
  }, [isSubmitSuccessful, navigation, scope]);

  return (
    <>
      <RecordList
        data={listedSnags}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SnagRow
            snag={item}
            today={today}
            widestLocation={scope.galleryId ? 'room' : 'gallery'}
          />
        )}
        renderScrollComponent={FormScrollView}
        // A downward stroke of the signature must not start pull-to-refresh.
        onRefresh={undefined}
        ListHeaderComponent={
          <View className="py-1">
            <TotalsCard
              totals={[
                { label: 'Resolved', count: resolvedCount, color: 'success' },
                { label: 'Outstanding', count: outstandingCount, color: 'accent' },
              ]}
            />
          </View>
        }
        ListFooterComponent={
          <View className="gap-3 pt-3.5">
            {listedSnags.length < outstandingCount && (
              <Button
                label={`Show all ${outstandingCount} outstanding`}
                variant="secondary"
                size="medium"
                onPress={() => setIsExpanded(true)}
              />
            )}
            <Text>{declaration}</Text>
            <SignerFields form={form} />
            <Text variant="caption">
              This records an inspection. It is not a contractual completion certificate.
            </Text>
          </View>
        }
      />
      <BottomBar>
        <Button
          label={outstandingCount > 0 ? `Accept with ${outstandingCount} outstanding` : 'Accept'}
          className="flex-1"
          isLoading={submission.isRunning || isSubmitSuccessful}
          onPress={submission.run}
        />
      </BottomBar>
      <DiscardSignOffDialog isGuarding={isDirty && !isSubmitSuccessful} />
    </>
  );
}
