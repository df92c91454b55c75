export { ColleaguesScreen as Colleagues } from '../employer/ColleaguesScreen';
export { ConsultantRequestScreen as ConsultantRequest } from '../employer/ConsultantRequestScreen';
export { ConsultantRequestsScreen as ConsultantRequests } from '../employer/ConsultantRequestsScreen';
export { JoinInstitutionScreen as JoinInstitution } from '../employer/JoinInstitutionScreen';
export { VerificationScreen as Verification } from '../employer/VerificationScreen';
export { ConsultantConsoleScreen as ConsultantConsole } from '../staff/ConsultantConsoleScreen';
export { ConsultantWorkScreen as ConsultantWork } from '../staff/ConsultantWorkScreen';
