import { subject } from './subject';

export const moderation = subject({
  en: {
    title: {
      job: 'Report this job',
      seeker: 'Report this profile',
      conversation: 'Report this conversation',
    },
    notice: {
      job: 'Our staff get a copy of the post. The employer is not told who reported it.',
      seeker: 'Our staff will look at the profile. Its owner is not told who reported it.',
      conversation: 'Our staff get the last messages of this conversation, and no others.',
    },
    whatIsWrong: 'What is wrong?',
    category: {
      fees: 'Asks for money',
      falseInformation: 'False information',
      harassment: 'Harassment',
      stolenWork: 'Stolen work',
      other: 'Something else',
    },
    details: 'Details',
    send: 'Send report',
    sent: 'Thank you. We will look into it',
  },
  zh: {
    title: { job: '举报职位', seeker: '举报求职者', conversation: '举报对话' },
    notice: {
      job: '平台会收到该职位的副本，招聘方不会知道是谁举报的。',
      seeker: '平台会查看该主页，对方不会知道是谁举报的。',
      conversation: '平台只会收到这段对话最近的消息。',
    },
    whatIsWrong: '举报原因',
    category: {
      fees: '收取费用',
      falseInformation: '信息不实',
      harassment: '骚扰',
      stolenWork: '盗用作品',
      other: '其他',
    },
    details: '补充说明',
    send: '提交举报',
    sent: '感谢反馈，我们会尽快核实',
  },
  zhErrors: {
    admin_protected: '管理员账号只能在服务器控制台管理',
    consultant_email_taken: '{{email}} 已注册，顾问需要一个未使用过的邮箱',
    report_own: '不能举报自己或自己所在的机构',
    already_reported: '你已举报过，我们正在核实',
    report_resolved: '该举报已处理',
    too_many_reports: '每天最多举报 {{limit}} 次，请明天再试',
  },
});
