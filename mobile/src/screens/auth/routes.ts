import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignedOutRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  VerifyCode: { phone: string; challengeId: string };
  LostPhone: { typedPhone: string };
  Recover: { typedPhone: string };
};

export type SignedOutProps<Route extends keyof SignedOutRoutes> = NativeStackScreenProps<
  SignedOutRoutes,
  Route
>;
