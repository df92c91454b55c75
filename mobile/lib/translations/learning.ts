import { subject } from './subject';

export const learning = subject({
  en: {
    title: 'Learn',
    subtitle: 'One pick a day, at 06:00',
    today: 'Today',
    lastWeek: 'Nothing new today yet. Here are the last 7 days.',
    empty: 'Nothing to read yet',
    emptyHint: 'Come back tomorrow for the next pick.',
    video: 'Video',
    read: 'Read',
    markRead: 'Mark as read',
  },
  zh: {
    title: '学习',
    subtitle: '每日精选，06:00 更新',
    today: '今日',
    lastWeek: '今天的内容还没发布，先看看最近 7 天的。',
    empty: '暂无内容',
    emptyHint: '明天再来看看吧。',
    video: '视频',
    read: '已读',
    markRead: '标为已读',
  },
  zhErrors: { learning_date_taken: '{{date}} 已有内容，请换一个日期' },
});
