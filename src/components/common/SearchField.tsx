import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  label: string;
}

export function SearchField({ label, placeholder = label, ...props }: SearchFieldProps) {
  return (
    <View className="flex-row items-center gap-2 rounded-input bg-surface pl-4 pr-1">
      <Icon icon={Search} size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-touchTarget min-w-0 flex-1"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
