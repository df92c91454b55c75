import { subject } from './subject';

export const support = subject({
  en: {
    title: 'Customer service',
    message: 'Your message',
    messageHint: 'A problem or a suggestion. Our reply will appear below.',
    send: 'Send',
    sent: 'Sent to customer service',
    empty: 'No tickets yet',
    reply: 'Our reply',
    close: 'Close ticket',
    state: { open: 'Open', answered: 'Answered', closed: 'Closed' },
  },
  zh: {
    title: '联系客服',
    message: '问题或建议',
    messageHint: '请描述你遇到的问题或建议，回复会显示在下方。',
    send: '提交',
    sent: '已提交给客服',
    empty: '暂无工单',
    reply: '客服回复',
    close: '关闭工单',
    state: { open: '待回复', answered: '已回复', closed: '已关闭' },
  },
  zhErrors: {
    ticket_closed: '用户已关闭该工单',
    too_many_tickets: '每天最多提交 {{limit}} 个工单，请明天再试',
  },
});
