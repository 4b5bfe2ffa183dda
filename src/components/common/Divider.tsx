import { StyleSheet, View } from 'react-native';

export function Divider({ className = '' }: { className?: string }) {
  return (
    <View className={`bg-divider ${className}`} style={{ height: StyleSheet.hairlineWidth }} />
  );
}
