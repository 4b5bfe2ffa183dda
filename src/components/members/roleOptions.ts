import type { SheetOption } from '@/components/common/OptionSheet';
import { ROLE_DESCRIPTIONS, ROLE_LABELS, ROLES } from '@/constants/roles';
import type { Role } from '@/types/api';

export function buildRoleOptions(
  selectedRole: Role | undefined,
  onSelect: (role: Role) => void,
): SheetOption[] {
  return ROLES.map((role) => ({
    label: ROLE_LABELS[role],
    description: ROLE_DESCRIPTIONS[role],
    isSelected: role === selectedRole,
    onPress: () => onSelect(role),
  }));
}
