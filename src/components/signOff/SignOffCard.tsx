import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileBadge from 'lucide-react-native/icons/file-badge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { ShareFileButton } from '@/components/reports/ShareFileButton';
import { useSignOffStatus } from '@/hooks/useSnags';
import { getScopeRef } from '@/store/actions/handoverActions';
import type { SignOff } from '@/types/records';
import { formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/format';
import { describeOutcome } from '@/utils/signOff';

import { SignOffTag } from './SignOffTag';

const METHOD_LABELS = { inPerson: 'In person', link: 'Through a link' };

export function SignOffCard({ signOff }: { signOff: SignOff }) {
  const { scopeName, signerName, signerCompany, createdAt, method } = signOff;
  const scope = getScopeRef(signOff);
  const status = useSignOffStatus(scope);
  return (
    <Card className="mb-2.5 gap-3 p-4">
      <View className="gap-0.5">
        <Text variant="heading">{scopeName}</Text>
        <Text>{joinDetails(signerName, signerCompany)}</Text>
        <Text variant="caption">
          {joinDetails(formatDateTime(createdAt), METHOD_LABELS[method])}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label={describeOutcome(signOff)} tone="success" />
        {status?.signOff.id === signOff.id && status.hasChanged && <SignOffTag scope={scope} />}
      </View>
      <Certificate key={signOff.id} signOff={signOff} />
    </Card>
  );
}

function Certificate({ signOff }: { signOff: SignOff }) {
  const { scopeName, receivedAt, certificateBlobKey: blobKey } = signOff;
  if (receivedAt === undefined) {
    const message = 'Saved on this phone. The certificate follows once it has synced.';
    return <Notice icon={CloudUpload} message={message} />;
  }
  if (!blobKey) return <Notice icon={Hourglass} message="The certificate is being prepared." />;
  return (
    <ShareFileButton
      label="Certificate"
      accessibilityLabel={`Certificate for ${scopeName}`}
      icon={FileBadge}
      variant="white"
      size="medium"
      file={{ blobKey, fileName: `Sign-off ${scopeName}.pdf`, mimeType: 'application/pdf' }}
    />
  );
}
