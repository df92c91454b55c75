import { subject } from './subject';

export const discipline = subject({
  en: {
    fineArt: 'Fine art',
    dance: 'Dance',
    music: 'Music',
    design: 'Design',
    other: 'Other',
  },
  zh: {
    fineArt: '美术',
    dance: '舞蹈',
    music: '音乐',
    design: '设计',
    other: '其他',
  },
});

export const jobType = subject({
  en: {
    fullTime: 'Full-time',
    partTime: 'Part-time',
    intern: 'Internship',
  },
  zh: {
    fullTime: '全职',
    partTime: '兼职',
    intern: '实习',
  },
});

export const role = subject({
  en: {
    seeker: 'Job seeker',
    employer: 'Employer',
    consultant: 'Consultant',
    admin: 'Admin',
  },
  zh: {
    seeker: '求职者',
    employer: '招聘方',
    consultant: '招聘顾问',
    admin: '管理员',
  },
});

export const seekerStatus = subject({
  en: {
    looking: 'Looking for work',
    open: 'Open to offers',
    notLooking: 'Not looking',
  },
  zh: {
    looking: '正在找工作',
    open: '考虑机会',
    notLooking: '暂不考虑',
  },
});

export const verifyState = subject({
  en: {
    pending: 'Pending review',
    approved: 'Verified',
    rejected: 'Rejected',
  },
  zh: {
    pending: '审核中',
    approved: '已认证',
    rejected: '未通过',
  },
});

export const score = subject({
  en: {
    pill: '{{score}} match',
    excellent: 'Excellent match',
    strong: 'Strong match',
    good: 'Good match',
    fair: 'Fair match',
    low: 'Low match',
  },
  zh: {
    pill: '匹配 {{score}}',
    excellent: '非常匹配',
    strong: '很匹配',
    good: '比较匹配',
    fair: '一般匹配',
    low: '不太匹配',
  },
});

export const tab = subject({
  en: {
    Jobs: 'Jobs',
    Applications: 'Applications',
    Messages: 'Messages',
    Learn: 'Learn',
    Me: 'Me',
    Candidates: 'Candidates',
    MyJobs: 'My Jobs',
    unread: '{{name}}, {{count}} unread',
  },
  zh: {
    Jobs: '职位',
    Applications: '投递',
    Messages: '消息',
    Learn: '学习',
    Me: '我的',
    Candidates: '人才',
    MyJobs: '职位',
    unread: '{{name}}，{{count}} 条未读',
  },
});
