export { AdminSetupScreen as AdminSetup } from '../auth/AdminSetupScreen';
export { PasswordResetScreen as PasswordReset } from '../auth/PasswordResetScreen';
export { SignInScreen as SignIn } from '../auth/SignInScreen';
export { MeScreen as Me } from '../shared/MeScreen';
export { SettingsScreen as Settings } from '../shared/SettingsScreen';
