import type { City } from '@art-jobs/contract/cities/cities';

const en = {
  locale: 'en',
  openGraphLocale: 'en_US',
  product: 'Art Jobs',
  promise: 'Every job shows its salary. Talk directly to the person who hires.',
  perMonth: 'a month, before tax',
  verified: 'Verified',
  open: 'Chat or apply in the app',
  browse: 'See open jobs',
  closed: 'No longer hiring',
  unavailable: 'This job is not available',
  unavailableHint: 'It may have been removed, or the link may be incomplete.',
  description: 'About the job',
  requirements: 'Requirements',
  address: 'Work address',
  payNote: 'Pay and benefits',
  cityName: (city: City): string => city.latinName,
  headcount: (count: number): string => (count === 1 ? '1 opening' : `${count} openings`),
  posted: (date: string): string => `Posted ${date}`,
  disciplines: {
    fineArt: 'Fine art',
    dance: 'Dance',
    music: 'Music',
    design: 'Design',
    other: 'Other arts',
  },
  types: { fullTime: 'Full-time', partTime: 'Part-time', intern: 'Internship' },
};

export type Words = typeof en;

const zh: Words = {
  locale: 'zh-CN',
  openGraphLocale: 'zh_CN',
  product: '艺聘',
  promise: '薪资全部公开，和负责人直接聊。',
  perMonth: '每月，税前',
  verified: '已认证',
  open: '打开应用，沟通或投递',
  browse: '看看在招职位',
  closed: '已停止招聘',
  unavailable: '该职位无法查看',
  unavailableHint: '职位可能已下架，或链接不完整。',
  description: '职位描述',
  requirements: '任职要求',
  address: '工作地址',
  payNote: '薪酬福利',
  cityName: (city) => city.name,
  headcount: (count) => `招 ${count} 人`,
  posted: (date) => `发布于 ${date}`,
  disciplines: { fineArt: '美术', dance: '舞蹈', music: '音乐', design: '设计', other: '其他艺术' },
  types: { fullTime: '全职', partTime: '兼职', intern: '实习' },
};

/** Chinese comes first, for the link previews that state no language. */
export const wordsByLanguage = { zh, en };
