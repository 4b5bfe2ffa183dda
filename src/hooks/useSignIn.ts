import { requestSignIn } from '@/api/auth';

import { useServices } from './useServices';

export function useSignIn() {
  const { client, session } = useServices();
  return {
    requestCode: (email: string) => requestSignIn(client, email),
    verifyCode: (email: string, code: string) => session.signIn({ email, code }),
  };
}
