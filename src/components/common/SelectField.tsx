import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  errorMessage?: string;
  onPress: () => void;
}

/** Looks like a TextField, and opens a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  errorMessage,
  onPress,
}: SelectFieldProps) {
  return (
    <View className="gap-2">
      <Text variant="caption" weight="medium" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        className={`min-h-control flex-row items-center gap-2 rounded-input border px-4 ${errorMessage === undefined ? 'border-surface bg-surface' : 'border-danger bg-background'}`}
      >
        <Text
          color={value === undefined ? 'textSecondary' : 'text'}
          numberOfLines={1}
          className="flex-1"
        >
          {value ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} size={18} color="textSecondary" />
      </Touchable>
      {errorMessage !== undefined && (
        <Text variant="caption" color="danger" role="alert">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}
