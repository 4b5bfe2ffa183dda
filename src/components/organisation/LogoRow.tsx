import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { PhotoImage } from '@/components/common/PhotoImage';
import { Spinner } from '@/components/common/Spinner';
import { colors, radii } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOrganisationLogo } from '@/hooks/useOrganisationLogo';
import { useCurrentMembership } from '@/hooks/useSession';

const LOGO_STYLE = {
  width: 64,
  height: 40,
  borderRadius: radii.tag,
  backgroundColor: colors.white,
};

export function LogoRow() {
  const { orgLogoBlobKey: blobKey } = useCurrentMembership();
  const { chooseLogo, removeLogo } = useOrganisationLogo();
  const change = useAsyncAction((changeLogo: () => Promise<void>) => changeLogo());
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const preview = blobKey && (
    <PhotoImage media={{ blobKey }} size="thumbnail" contentFit="contain" style={LOGO_STYLE} />
  );

  return (
    <>
      <ListRow
        icon={ImageIcon}
        title={blobKey ? 'Company logo' : 'Add a company logo'}
        subtitle="Shown on links and reports"
        trailing={change.isRunning ? <Spinner /> : preview}
        onPress={() => (blobKey ? setIsMenuOpen(true) : change.run(chooseLogo))}
      />
      <OptionSheet
        isVisible={isMenuOpen}
        title="Company logo"
        options={[
          { label: 'Choose another', icon: ImageIcon, onPress: () => change.run(chooseLogo) },
          {
            label: 'Remove logo',
            icon: Trash,
            isDestructive: true,
            onPress: () => change.run(removeLogo),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
