import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DropdownButtonProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** The current choice with a chevron. It opens an OptionSheet. */
export function DropdownButton({ label, accessibilityLabel, onPress }: DropdownButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-touchTarget max-w-full flex-row items-center gap-1"
    >
      <Text weight="medium" numberOfLines={1} className="shrink">
        {label}
      </Text>
      <Icon icon={ChevronDown} size={18} />
    </Touchable>
  );
}
