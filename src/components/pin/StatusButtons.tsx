import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { TextPromptSheet } from '@/components/common/TextPromptSheet';
import fieldLimits from '@/constants/fieldLimits.json';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevice } from '@/hooks/useDevice';
import { useActions } from '@/hooks/useWorkspace';
import type { PinStatus, Snag } from '@/types/records';

export function StatusButtons({ snag }: { snag: Snag }) {
  const actions = useActions();
  const device = useDevice();
  const [isSendingBack, setIsSendingBack] = useState(false);
  const statusChange = useAsyncAction(async (status: PinStatus) => {
    await actions.setPinStatus([snag.id], status);
    device.playHaptic(status === 'resolved' ? 'success' : 'impact');
  });

  return (
    <View className="mt-1 flex-row gap-2">
      {snag.state === 'readyToCheck' && (
        <Button
          label="Send back"
          variant="secondary"
          className="grow"
          onPress={() => setIsSendingBack(true)}
        />
      )}
      {snag.state === 'resolved' ? (
        <Button
          label="Reopen"
          icon={RotateCcw}
          variant="secondary"
          className="grow"
          onPress={() => statusChange.run('open')}
        />
      ) : (
        <Button
          label="Mark resolved"
          // Beside "Send back", the icon would wrap the label at a large text size.
          icon={snag.state === 'readyToCheck' ? undefined : Check}
          variant="success"
          className="shrink grow"
          onPress={() => statusChange.run('resolved')}
        />
      )}
      <TextPromptSheet
        isVisible={isSendingBack}
        title="Send back"
        subtitle="The snag stays open, and the trade sees your reason on their link."
        label="What still needs doing?"
        submitLabel="Send back"
        multiline
        maxLength={fieldLimits.noteText}
        requiredMessage="Say what still needs doing."
        onSubmit={(reason) => actions.sendBackFix(snag.id, reason)}
        onClose={() => setIsSendingBack(false)}
      />
    </View>
  );
}
