export { VerificationScreen as Verification } from '../employer/VerificationScreen';
