import type { Role } from './world';

/** Taps, each the key of a control's label or else the label itself. */
type Taps = string[];

export interface Stop {
  screen: string;
  /** Other views of the screen, one after another. */
  views?: Taps[];
  /** Each sheet or dialog, under the name of the source file that opens it. */
  overlays?: [file: string, ...taps: Taps][];
}

const settings: Stop = {
  screen: 'Settings',
  overlays: [
    ['NameSheet', 'account.name'],
    ['PasswordSheet', 'account.changePassword'],
    ['useSettings', 'account.switchRole'],
    ['SettingsScreen', 'account.language'],
  ],
};

const seeker: Stop[] = [
  { screen: 'Jobs', overlays: [['FilterSheet', 'jobs.filters.title']] },
  { screen: 'JobDetail' },
  { screen: 'SavedJobs' },
  { screen: 'InstitutionJobs' },
  { screen: 'Applications', overlays: [['useMoveApplication', 'applications.withdraw']] },
  { screen: 'Messages' },
  {
    screen: 'Conversation',
    overlays: [
      ['messageActions', 'See you then'],
      ['InviteCard', 'chat.invite.decline'],
      ['RepliesSheet', 'chat.tools.replies'],
      ['Tools', 'chat.tools.resume'],
      ['Tools', 'chat.tools.contact'],
      ['ContactSheet', 'chat.tools.contact', 'chat.contact.kind.phone'],
      ['useConversationActions', 'chat.menu.open'],
      ['useConversationActions', 'chat.menu.open', 'chat.menu.close'],
      ['useConversationActions', 'chat.menu.open', 'chat.menu.block'],
    ],
  },
  { screen: 'Interviews' },
  {
    screen: 'QuickReplies',
    overlays: [
      ['QuickReplySheet', 'chat.replies.add'],
      ['QuickRepliesScreen', 'chat.replies.restore'],
    ],
  },
  { screen: 'Learn' },
  { screen: 'LearningItem' },
  { screen: 'Me' },
  {
    screen: 'Portfolio',
    overlays: [
      ['WorkSheet', 'portfolio.workName.image'],
      ['WorkSheet', 'portfolio.workName.image', 'common.remove'],
      ['MediaViewer', 'portfolio.workName.image', 'portfolio.viewWork'],
      ['BioEditor', 'portfolio.editBio'],
      ['ExperienceSheet', '四川音乐学院'],
      ['ExperienceSheet', '四川音乐学院', 'common.delete'],
      ['ShareSheet', 'common.share'],
      ['ShareSheet', 'common.share', 'portfolio.revoke'],
    ],
  },
  { screen: 'Expectations', overlays: [['CityPicker', 'common.city']] },
  {
    screen: 'Privacy',
    overlays: [
      ['EmployerPicker', 'privacy.block'],
      ['blocks', 'privacy.unblockName'],
    ],
  },
  { screen: 'Report' },
  { screen: 'Support' },
  settings,
  { screen: 'DeleteAccount', overlays: [['DeleteAccountScreen', 'deletion.action']] },
];

const employer: Stop[] = [
  { screen: 'Candidates', overlays: [['SeekerFilters', 'candidates.anyDiscipline']] },
  { screen: 'SeekerSearch' },
  { screen: 'CandidateProfile' },
  {
    screen: 'MyJobs',
    overlays: [
      ['ManagedJobCard', 'jobs.mine.more'],
      ['jobCommands', 'jobs.mine.more', 'common.delete'],
      ['jobCommands', 'jobs.mine.close'],
    ],
    views: [['common.edit', 'common.next'], ['common.next'], ['common.next']],
  },
  { screen: 'JobForm' },
  { screen: 'JobApplications' },
  {
    screen: 'ApplicationDetail',
    overlays: [
      ['useMoveApplication', 'applications.applicants.decide'],
      [
        'useMoveApplication',
        'applications.applicants.decide',
        'applications.applicants.move.hired',
      ],
    ],
  },
  { screen: 'Messages', overlays: [['InboxFilters', 'chat.inbox.job']] },
  {
    screen: 'Conversation',
    overlays: [
      ['InviteSheet', 'chat.tools.invite'],
      ['JobSheet', 'chat.tools.job'],
      ['DeclineSheet', 'chat.tools.decline'],
    ],
  },
  { screen: 'Me' },
  { screen: 'Verification' },
  {
    screen: 'Colleagues',
    overlays: [
      ['ColleagueCard', 'institutions.colleagues.remove'],
      ['ColleaguesScreen', 'institutions.colleagues.leave'],
      ['InviteButton', 'institutions.colleagues.invite'],
    ],
  },
  { screen: 'ConsultantRequests', overlays: [['NewRequestSheet', 'consultants.ask']] },
  { screen: 'ConsultantRequest', overlays: [['ConsultantRequestScreen', 'consultants.cancel']] },
];

const admin: Stop[] = [
  { screen: 'AdminConsole' },
  { screen: 'AdminInstitutions', overlays: [['ReviewForm', 'admin.review.approve']] },
  {
    screen: 'AdminReports',
    overlays: [
      ['ReportCard', 'admin.reports.decide'],
      ['ReportCard', 'admin.reports.decide', 'admin.reports.action.suspendInstitution'],
    ],
  },
  { screen: 'AdminTickets' },
  {
    screen: 'AdminUsers',
    overlays: [
      ['SuspendButton', 'admin.suspend'],
      ['usePasswordLinkDialog', 'admin.users.resetLink'],
    ],
  },
  { screen: 'AdminNewConsultant' },
  { screen: 'AdminLog' },
  { screen: 'AdminLearningForm' },
  { screen: 'AdminLearning', overlays: [['LearningForm', '试讲的前五分钟', 'common.delete']] },
];

export const tours: Record<Role | 'guest', Stop[]> = {
  guest: [
    { screen: 'Welcome' },
    { screen: 'SignIn', views: [['account.byEmail', 'account.toRegister']] },
    { screen: 'AdminSetup' },
    { screen: 'PasswordReset' },
    { screen: 'SharedPortfolio' },
  ],
  newSeeker: [{ screen: 'Onboarding' }],
  newEmployer: [{ screen: 'Verification' }, { screen: 'JoinInstitution' }],
  seeker,
  employer,
  consultant: [
    { screen: 'ConsultantConsole', views: [['consultants.state.inProgress']] },
    { screen: 'ConsultantWork', overlays: [['ConsultantWorkScreen', 'consultants.finish']] },
  ],
  admin,
};

/** Plain `confirm` dialogs that no tap leads to: photo access refused, and sign-out with unsent messages. */
export const unreachedOverlays = ['pickMedia', 'signOut'];
