import type { AppStatus } from '@/device/application';
import type {
  Authentication,
  AuthenticationMethod,
  AuthenticationResult,
} from '@/device/authentication';

/** `setAppStatus` receives the status changes that the prompt causes on iOS. */
export function createFakeAuthentication(setAppStatus: (status: AppStatus) => void = () => {}) {
  const authentication = {
    method: 'faceId' as AuthenticationMethod,
    /** A promise keeps the prompt open until it resolves. */
    result: 'success' as AuthenticationResult | Promise<AuthenticationResult>,
    promptCount: 0,

    getMethod: async (): Promise<AuthenticationMethod> => authentication.method,
    async authenticate(): Promise<AuthenticationResult> {
      if (authentication.method === 'none') return 'failed';
      authentication.promptCount += 1;
      setAppStatus('inactive');
      const result = await authentication.result;
      setAppStatus('active');
      return result;
    },
  };
  return authentication satisfies Authentication;
}
