import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Tag } from '@/components/common/Tag';
import { showToast } from '@/components/common/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevice } from '@/hooks/useDevice';
import { useActions } from '@/hooks/useWorkspace';
import type { ShareLink } from '@/types/records';
import { isLinkExpired } from '@/utils/shareLinks';

export function LinkActions({ link, canRevoke }: { link: ShareLink; canRevoke: boolean }) {
  const { revokeShareLinks } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View className="min-h-touchTarget flex-row flex-wrap content-center items-center gap-2">
      <SendButtons link={link} />
      {canRevoke && (
        <Button
          label="Revoke"
          accessibilityLabel={`Revoke ${link.label}`}
          variant="dangerLink"
          size="small"
          className="-mr-3 ml-auto"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title="Revoke this link?"
        message={`“${link.label}” stops working for everyone who has it. Its comments are kept. This can't be undone.`}
        confirmLabel="Revoke link"
        onConfirm={() => revokeShareLinks([link.id])}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

function SendButtons({ link }: { link: ShareLink }) {
  const device = useDevice();
  const send = useAsyncAction((url: string) => device.sharing.shareText(url));
  const copy = useAsyncAction(async (url: string) => {
    await device.copyToClipboard(url);
    showToast('Link copied.');
  });
  const { url, label } = link;

  if (isLinkExpired(link)) return <Tag label="Expired" tone="danger" />;
  if (url === undefined) return <Tag label="Ready once synced" tone="warning" />;
  return (
    <>
      <Button
        label="Send"
        accessibilityLabel={`Send ${label}`}
        icon={Share}
        size="medium"
        onPress={() => send.run(url)}
      />
      <Button
        label="Copy"
        accessibilityLabel={`Copy ${label}`}
        icon={Copy}
        size="medium"
        variant="white"
        onPress={() => copy.run(url)}
      />
    </>
  );
}
