import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends PressableProps {
  /** NativeWind ignores a style function on a Pressable, so only plain styles are accepted. */
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed state. */
export function Touchable({ className = '', role = 'button', ...props }: TouchableProps) {
  return <Pressable role={role} className={`active:opacity-60 ${className}`} {...props} />;
}
