import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChallengeResponse, VerifyResetResponse } from '@domain/contracts/auth';

/** After a sign-in, `password` is hashed for the offline lock. */
type CodePurpose = { purpose: 'register' | 'newDevice'; password: string } | { purpose: 'reset' };

/** These params hold secrets: never persist, link to or report this navigator's state. */
export type SignInParams = {
  Welcome: undefined;
  Register: { phone: string };
  Password: { phone: string };
  Code: { phone: string; challenge: ChallengeResponse } & CodePurpose;
  ForgotPassword: { phone: string };
  NewPassword: VerifyResetResponse;
};

export type SignInScreenProps<Name extends keyof SignInParams> = NativeStackScreenProps<
  SignInParams,
  Name
>;
