/** The screens before sign-in, which have a navigator of their own. */
export type SignInParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  MfaEnrolment: undefined;
  SignInCode: undefined;
  Privacy: undefined;
};
