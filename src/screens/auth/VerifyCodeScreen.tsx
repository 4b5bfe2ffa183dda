import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { View } from 'react-native';

import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Text } from '@/components/common/Text';
import { showToast } from '@/components/common/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCountdown } from '@/hooks/useCountdown';
import { useSignIn } from '@/hooks/useSignIn';
import type { RootScreenProps } from '@/navigation/types';

const RESEND_DELAY_SECONDS = 30;

export function VerifyCodeScreen({ navigation, route }: RootScreenProps<'VerifyCode'>) {
  const { email } = route.params;
  const { requestCode, verifyCode } = useSignIn();
  const [code, setCode] = useState('');
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const verification = useAsyncAction(verifyCode, { errorDisplay: 'inline' });
  const resend = useAsyncAction(async () => {
    await requestCode(email);
    changeCode('');
    restart();
    showToast("We've sent a new code.");
  });

  function changeCode(nextCode: string) {
    if (nextCode === code && nextCode !== '') return;
    setCode(nextCode);
    verification.clearError();
    if (nextCode.length === CODE_LENGTH) void verification.run(email, nextCode);
  }

  return (
    <Screen>
      <View className="px-page py-2">
        <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      </View>
      <ScreenScrollView automaticallyAdjustKeyboardInsets>
        <View className="gap-2">
          <Text variant="pageTitle" role="heading">
            Check your e-mail
          </Text>
          <Text color="textSecondary">
            Enter the code we sent to <Text weight="semibold">{email}</Text>, or tap the link in
            that e-mail.
          </Text>
        </View>
        <CodeInput
          code={code}
          hasError={verification.errorMessage !== undefined}
          onChange={changeCode}
        />
        {verification.errorMessage !== undefined && (
          <Notice tone="danger" message={verification.errorMessage} />
        )}
        <View className="gap-1">
          <Button
            label="Sign in"
            isDisabled={code.length < CODE_LENGTH}
            isLoading={verification.isRunning}
            onPress={() => verification.run(email, code)}
          />
          {remainingSeconds > 0 ? (
            <Text variant="chip" color="textSecondary" className="py-3.5 text-center">
              Send a new code in {remainingSeconds} s
            </Text>
          ) : (
            <Button
              label="Send a new code"
              variant="link"
              size="medium"
              isLoading={resend.isRunning}
              onPress={resend.run}
            />
          )}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
