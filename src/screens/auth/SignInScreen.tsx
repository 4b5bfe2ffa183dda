import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInHero } from '@/components/auth/SignInHero';
import { Button } from '@/components/common/Button';
import { EmailField } from '@/components/common/EmailField';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSessionState } from '@/hooks/useSession';
import { useSignIn } from '@/hooks/useSignIn';
import type { RootScreenProps } from '@/navigation/types';

/** Keeps the field's error and the button above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { expiredEmail } = useSessionState();
  const { requestCode } = useSignIn();
  const { control, handleSubmit } = useForm({ defaultValues: { email: expiredEmail ?? '' } });
  const request = useAsyncAction(
    handleSubmit(async ({ email }) => {
      await requestCode(email);
      navigation.navigate('VerifyCode', { email });
    }),
    { errorDisplay: 'inline' },
  );

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {isFocused && <StatusBar style="light" />}
      <SignInHero />
      <View
        className="-mt-6 gap-4 rounded-t-sheet bg-background px-6 pt-7"
        style={{ paddingBottom: insets.bottom + 32 }}
      >
        <View className="gap-1">
          <Text variant="title" role="heading">
            Sign in or get started
          </Text>
          <Text color="textSecondary">{"We'll e-mail you a 6-digit code. No password."}</Text>
        </View>
        {expiredEmail !== undefined && (
          <Notice
            tone="warning"
            message="You've been signed out. Any unsent work is safe on this phone, and is sent when you sign in again."
          />
        )}
        <EmailField
          control={control}
          name="email"
          label="Work e-mail"
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={() => request.run()}
        />
        {request.errorMessage !== undefined && (
          <Notice tone="danger" message={request.errorMessage} />
        )}
        <Button label="Send me a code" isLoading={request.isRunning} onPress={request.run} />
        <View className="mt-2 flex-row items-center gap-2">
          <Icon icon={WifiOff} size={16} color="textSecondary" />
          <Text variant="caption" className="flex-1">
            {"Once you're in, it works with no signal."}
          </Text>
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}
