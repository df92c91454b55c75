import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { button, choose, field, shown } from './support/locators';
import { wordsIn } from './support/words';

const app = setUpWebApp({ config: { demo: true } });

const ABOVE_KEYBOARD = { width: 390, height: 480 };

// Each hire has a city and a discipline of its own, so neither seeker is offered the other's job.
const stories = [
  {
    language: 'zh',
    school: '青禾少儿芭蕾艺术中心',
    creditCode: '91350100M000100Y43',
    city: '杭州',
    discipline: 'dance',
    employer: { name: '沈若兰', role: '校长', phone: '166 0000 0001' },
    seeker: { name: '许知夏', phone: '166 0000 0002' },
    job: '少儿芭蕾老师',
    duties: '教授 4 至 10 岁儿童芭蕾，每周 16 节课。',
    greeting: '你好，看了你的简历，方便来试一节课吗？',
    place: '西湖区文三路 88 号 3 楼',
  },
  {
    language: 'en',
    school: 'Lotus Pond Music Academy',
    creditCode: '91350203M0001QKT19',
    city: 'Wuhan',
    discipline: 'music',
    employer: { name: 'Shen Ruolan', role: 'Principal', phone: '166 0000 0003' },
    seeker: { name: 'Xu Zhixia', phone: '166 0000 0004' },
    job: 'Cello teacher for children',
    duties: 'Sixteen one-to-one lessons a week, for ages 6 to 14.',
    greeting: 'Hello! Could you come in for a trial lesson?',
    place: '3rd floor, 88 Luoyu Road',
  },
] as const;

type Story = (typeof stories)[number];

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

async function signUp({ language }: Story, choice: string, phone: string) {
  const t = wordsIn(language);
  const page = await app.open({ language });
  await button(page, new RegExp(`^${t(choice)}`)).click();
  await field(page, t('account.phone')).fill(phone);
  await button(page, t('account.sendCode')).click();
  await field(page, t('account.code')).fill('000000');
  await button(page, t('account.signIn')).click();
  return page;
}

async function chooseCity(page: Page, { language, city }: Story) {
  const t = wordsIn(language);
  await button(page, `${t('common.city')}: ${t('common.chooseCity')}`).click();
  await choose(page, city);
}

async function fillSalary(page: Page, { language }: Story, min: string, max: string) {
  const t = wordsIn(language);
  await field(page, t('common.salaryMin')).fill(min);
  await field(page, t('common.salaryMax')).fill(max);
}

async function submitInstitution(page: Page, story: Story) {
  const t = wordsIn(story.language);
  await field(page, t('institutions.name')).fill(story.school);
  await field(page, t('institutions.creditCode')).fill(story.creditCode);
  await chooseCity(page, story);
  await page.getByRole('checkbox', { name: t(`discipline.${story.discipline}`) }).click();

  const create = { width: 600, height: 420, channels: 3, background: '#FDE68A' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, new RegExp(`^${t('institutions.licence')}`)).click();
  await (await chooser).setFiles({ name: 'licence.jpg', mimeType: 'image/jpeg', buffer });
  await expect(shown(page, t('media.replace'))).toBeVisible();

  await field(page, t('institutions.yourName')).fill(story.employer.name);
  await field(page, t('institutions.yourRole')).fill(story.employer.role);
  await button(page, t('institutions.submit')).click();
  await expect(shown(page, t('candidates.unverified'))).toBeVisible();
}

async function approve({ language, school }: Story) {
  const t = wordsIn(language);
  const page = await app.open({ as: await app.server.user('admin'), language });
  await button(page, new RegExp(`^${t('admin.section.AdminInstitutions')}`)).click();
  await expect(shown(page, school)).toBeVisible();
  await button(page, t('admin.review.approve')).click();
  await choose(page, t('admin.review.approve'));
  await expect(shown(page, t('admin.empty'))).toBeVisible();
}

async function publishJob(page: Page, story: Story) {
  const t = wordsIn(story.language);
  await tab(page, t('tab.MyJobs')).click();
  await button(page, t('jobs.mine.start')).click();
  await field(page, t('jobs.field.title')).fill(story.job);
  await button(page, t('common.next')).click();
  await fillSalary(page, story, '9k', '1.3万');
  await button(page, t('common.next')).click();
  await field(page, t('jobs.field.description')).fill(story.duties);
  await button(page, t('common.next')).click();
  await button(page, t('jobs.form.publish')).click();
  await expect(shown(page, t('jobs.mine.done.published'))).toBeVisible();
}

async function onboard(page: Page, story: Story) {
  const t = wordsIn(story.language);
  await field(page, t('seekers.name')).fill(story.seeker.name);
  await page.getByRole('radio', { name: t(`discipline.${story.discipline}`) }).click();
  await chooseCity(page, story);
  await field(page, t('seekers.yearsExp')).fill('3');
  await fillSalary(page, story, '8000', '12000');
  await button(page, t('seekers.finish')).click();
}

test.each(stories)('a whole hire, from two sign-ups, in $language', async (story) => {
  const t = wordsIn(story.language);
  const employer = await signUp(story, 'account.employerChoice', story.employer.phone);
  await submitInstitution(employer, story);
  await approve(story);
  await employer.reload();
  await publishJob(employer, story);

  const seeker = await signUp(story, 'account.seekerChoice', story.seeker.phone);
  await onboard(seeker, story);
  await expect(tab(seeker, t('jobs.tab.recommended'))).toHaveAttribute('aria-selected', 'true');
  const card = button(seeker, new RegExp(story.job));
  await expect(card).toContainText('¥9,000–13,000');
  await expect(card).toContainText(t('score.pill', { score: 98 }));
  await card.click();
  await button(seeker, t('jobs.detail.chat')).click();
  await expect(shown(seeker, t('chat.resume.open'))).toBeVisible();

  await tab(employer, t('tab.unread', { name: t('tab.Messages'), count: 1 })).click();
  await button(employer, new RegExp(`^${story.seeker.name}`))
    .first()
    .click();
  await expect(shown(employer, t('chat.resume.open'))).toBeVisible();
  await field(employer, t('chat.composer.label')).fill(story.greeting);
  await button(employer, t('chat.composer.send')).click();
  await expect(shown(seeker, story.greeting)).toBeVisible();
  await expect(shown(employer, t('chat.status.read'))).toBeVisible();

  await button(seeker, t('common.back')).click();
  await button(seeker, t('jobs.detail.apply')).click();
  await expect(shown(seeker, t('applications.sent'))).toBeVisible();
  await button(seeker, t('jobs.detail.chat')).click();

  await button(employer, t('chat.tools.invite')).click();
  await employer.getByRole('dialog').getByRole('radio').first().click();
  await field(employer, t('chat.invite.place')).fill(story.place);
  await choose(employer, t('chat.invite.send'));
  await expect(shown(seeker, story.place)).toBeVisible();
  await button(seeker, t('chat.invite.accept')).click();
  await expect(shown(employer, t('chat.invite.state.accepted'))).toBeVisible();

  const state = `${t('chat.moveApplication')}: ${t('applications.state.interview')}`;
  await button(employer, state).click();
  await choose(employer, t('applications.applicants.move.hired'));
  await choose(employer, t('applications.applicants.move.hired'));
  await expect(shown(employer, t('applications.applicants.filledTitle'))).toBeVisible();
  await choose(employer, t('jobs.mine.close'));
  await expect(shown(employer, t('jobs.mine.done.closed'))).toBeVisible();
  await expect(shown(seeker, t('applications.state.hired'))).toBeVisible();

  await seeker.setViewportSize(ABOVE_KEYBOARD);
  await expect(shown(seeker, t('chat.event.invite.accepted'))).toBeInViewport();

  await seeker.goto('/applications');
  await expect(button(seeker, new RegExp(story.job))).toContainText(t('applications.state.hired'));
});
