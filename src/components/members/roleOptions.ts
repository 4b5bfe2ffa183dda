import Eye from 'lucide-react-native/icons/eye';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { SheetOption } from '@/components/common/OptionSheet';
import { ROLE_DESCRIPTIONS, ROLE_LABELS, ROLES } from '@/constants/roles';
import type { Role } from '@/types/api';

const ROLE_ICONS = { owner: KeyRound, member: HardHat, viewer: Eye };

export function buildRoleOptions(
  selectedRole: Role | undefined,
  onSelect: (role: Role) => void,
): SheetOption[] {
  return ROLES.map((role) => ({
    label: ROLE_LABELS[role],
    description: ROLE_DESCRIPTIONS[role],
    icon: ROLE_ICONS[role],
    isSelected: role === selectedRole,
    onPress: () => onSelect(role),
  }));
}
