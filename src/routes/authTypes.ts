import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CodePurpose } from '../services/api/accountApi';

/** The screens of a user who is not an active member of a practice. */
export type AuthStackParamList = {
  SignIn: undefined;
  RequestCode: { purpose: CodePurpose; email: string };
  EnterCode: { purpose: CodePurpose; email: string };
  Join: undefined;
  CreatePractice: undefined;
  DeleteAccount: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;
