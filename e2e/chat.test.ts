import { readFile } from 'node:fs/promises';
import { openChat, type TestChat } from '@art-jobs/server/testing/chatClient';
import type { Page } from '@playwright/test';
import { test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { expectAccessible } from './support/access';
import { bubble, chatPath, composer, dialog, press, say, thread } from './support/chat';
import { button, shown } from './support/locators';

const app = setUpWebApp();

function openBothSides(chat: TestChat): Promise<Page[]> {
  return Promise.all(
    [chat.seeker, chat.employer].map((as) => app.open({ as, path: chatPath(chat) })),
  );
}

async function chooseFromMenu(page: Page, name: string): Promise<void> {
  await press(page, 'Conversation options');
  await press(dialog(page), name);
}

test('acceptance check 7: "Chat now" sends the résumé card, and the employer gets a push and a count of 1', async () => {
  const [seeker, employer] = [await app.server.seeker(), await app.server.employer()];
  const job = await app.server.job(employer);
  const [hers, his] = await Promise.all([
    app.open({ as: seeker, path: `/jobs/${job.id}` }),
    app.open({ as: employer, path: '/messages' }),
  ]);
  await expect(his.getByText('No conversations yet')).toBeVisible();
  await expect
    .poll(() => app.server.context.realtime.io.sockets.adapter.rooms.has(employer.id))
    .toBe(true);

  await press(hers, 'Chat now');
  await expect(his.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await press(his, 'New message from 林晓雨: [Résumé]');
  await expect(button(hers, 'View résumé')).toBeVisible();
  await expect(shown(hers, 'Read')).toBeVisible();

  await composer(his).pressSequentially('When can you start?');
  await expect(shown(hers, 'Typing…')).toBeVisible();
  await composer(his).press('Enter');
  await expect(bubble(hers, 'When can you start?')).toBeVisible();
  await expect(button(hers, /^New message/)).toBeHidden();
  await expectAccessible(hers);

  await press(his, 'View résumé');
  await expect(his).toHaveURL(new RegExp(`/seekers/${seeker.id}`));
  await hers.goBack();
  await press(hers, 'Chat now');
  await expect(bubble(hers, 'When can you start?')).toBeVisible();
  await expect(button(hers, 'View résumé')).toHaveCount(1);
});

test('an interview is proposed, accepted, put in the calendar, rescheduled and called off', async () => {
  const chat = await openChat(app.server);
  await chat.seeker.call('POST /jobs/:id/applications', { params: { id: chat.jobId } });
  const [hers, his] = (await openBothSides(chat)) as [Page, Page];
  await expect(shown(his, '100 match')).toBeVisible();

  await press(his, 'Invite');
  await his.getByLabel('Time', { exact: true }).fill('2020-01-01T10:00');
  await his.getByRole('textbox', { name: 'Place' }).fill('锦江区 301 琴房');
  await press(his, 'Send invite');
  await expect(his.getByText('Choose a time in the future')).toBeVisible();
  await expectAccessible(his);
  await his.getByRole('radio', { name: 'Tomorrow 10:00' }).click();
  await press(his, 'Send invite');
  await expect(button(his, 'Move application: Interview')).toBeVisible();

  await press(hers, 'Accept');
  await expect(shown(his, 'Interview accepted')).toBeVisible();
  const [download] = await Promise.all([
    hers.waitForEvent('download'),
    press(hers, 'Add to calendar'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('LOCATION:锦江区 301 琴房');

  await press(hers, 'Back');
  await hers.getByRole('tab', { name: /^Messages/ }).click();
  await press(hers, 'Interviews');
  await expect(shown(hers, /, 10:00$/)).toBeVisible();

  await press(his, 'Reschedule');
  await his.getByRole('radio', { name: 'Tomorrow 14:00' }).click();
  await press(his, 'Send invite');
  await expect(shown(hers, /, 10:00$/)).toBeHidden();
  await expect(shown(hers, /, 14:00$/)).toBeVisible();
  await press(hers, 'Open chat');
  await expect(shown(hers, 'Rescheduled')).toBeVisible();
  await press(thread(hers), 'Decline');
  await press(dialog(hers), 'Decline');
  await expect(shown(his, 'Interview declined')).toBeVisible();

  const at = new Date(Date.now() + 86_400_000).toISOString();
  await chat.employer.say({ type: 'invite', meta: { at, place: 'Online' } });
  await press(his, 'Cancel interview');
  await press(dialog(his), 'Cancel interview');
  await expect(thread(hers).getByText('Interview cancelled')).toBeVisible();

  await press(his, /^Move application/);
  await press(dialog(his), 'Hire');
  await press(dialog(his), 'Hire');
  await expect(shown(hers, 'Hired')).toBeVisible();
});

test('quick replies, a job card, a contact exchange and a polite decline', async () => {
  const chat = await openChat(app.server);
  const application = await chat.seeker.call('POST /jobs/:id/applications', {
    params: { id: chat.jobId },
  });
  const [hers, his] = (await openBothSides(chat)) as [Page, Page];

  await press(hers, 'Contact');
  await expect(hers.getByText('once you have both written')).toBeVisible();

  await press(his, 'Replies');
  await press(his, 'Edit');
  await press(his, 'Add a reply');
  await his.getByRole('textbox', { name: 'Reply' }).fill('Do you teach theory?');
  await press(his, 'Save');
  await expect(dialog(his)).toBeHidden();
  await press(his, 'Back');
  await press(his, 'Replies');
  await press(dialog(his), 'Do you teach theory?');
  await expect(bubble(hers, 'Do you teach theory?')).toBeVisible();
  await say(hers, 'I do');

  await press(his, 'Job');
  await press(dialog(his), /钢琴老师/);
  await expect(button(hers, 'View job')).toBeVisible();

  await press(hers, 'Contact');
  await press(hers, 'Phone number');
  await hers.getByRole('textbox', { name: 'Your phone number' }).fill('+86 138-0013-8000');
  await press(hers, 'Send request');
  await press(his, 'Agree');
  await expect(his.getByText('13800138000')).toBeHidden();
  await his.getByRole('textbox', { name: 'Your phone number' }).fill('19900001111');
  await press(his, 'Agree and share');
  await expect(his.getByText('13800138000')).toBeVisible();
  await expect(hers.getByText('19900001111')).toBeVisible();
  expect(await hers.evaluate('JSON.stringify(localStorage)')).not.toContain('19900001111');

  await press(his, 'Not a fit');
  await press(his, 'Send and decline');
  await expect(bubble(hers, /go on with other candidates/)).toBeVisible();
  const after = await chat.seeker.call('GET /applications/:id', { params: { id: application.id } });
  expect(after.state).toBe('rejected');
});

test('closing, blocking, unblocking through "Chat now", and reporting', async () => {
  const chat = await openChat(app.server);
  const [hers, his] = (await openBothSides(chat)) as [Page, Page];

  await chooseFromMenu(his, 'Close conversation');
  await press(dialog(his), 'Close conversation');
  await expect(shown(hers, 'Conversation closed')).toBeVisible();
  await expect(button(hers, 'Reopen')).toBeHidden();
  await press(his, 'Reopen');
  await expect(composer(hers)).toBeVisible();

  await his.context().setOffline(true);
  await say(his, 'Too late');
  await chooseFromMenu(hers, 'Block this institution');
  await press(dialog(hers), 'Block');
  await expect(button(hers, 'Unblock')).toBeVisible();
  await his.context().setOffline(false);
  await expect(his.getByRole('alert').filter({ hasText: 'Conversation closed' })).toBeVisible();
  await expect(composer(his)).toBeHidden();
  await expect(shown(his, 'Profile unavailable')).toBeVisible();
  await expectAccessible(his);
  await say(hers, 'I can still write');
  await expect(bubble(his, 'I can still write')).toBeVisible();

  await press(hers, /^钢琴老师/);
  await press(hers, 'Chat now');
  await press(dialog(hers), 'Unblock');
  await expect(composer(his)).toBeVisible();
  await press(his, 'Send again');
  await expect(bubble(hers, 'Too late')).toBeVisible();

  await chooseFromMenu(hers, 'Report');
  await expect(hers).toHaveURL(new RegExp(`/report/conversation/${chat.id}`));
});

test('the inbox filters, searches, pins and mutes, and a second device stays in step', async () => {
  const employer = await app.server.employer();
  const chatWith = async (displayName: string) =>
    openChat(app.server, { employer, seeker: await app.server.seeker({ displayName }) });
  const [an, bo] = [await chatWith('An'), await chatWith('Bo')];
  await an.employer.call('PATCH /jobs/:id', {
    params: { id: an.jobId },
    body: { title: 'Cello teacher' },
  });
  const at = new Date(Date.now() + 86_400_000).toISOString();
  await bo.employer.say({ type: 'invite', meta: { at, place: 'Online' } });
  const [phone, tablet] = await Promise.all([
    app.open({ as: employer, path: '/messages' }),
    app.open({ as: employer, path: '/messages', device: { colorScheme: 'dark' } }),
  ]);
  const expectRows = (page: Page, ...names: string[]) =>
    expect
      .poll(async () => {
        const rows = await button(page, /^(An|Bo) /).all();
        const placed = await Promise.all(
          rows.map(async (row) => ({
            name: await row.getByText(/^(An|Bo)$/).textContent(),
            y: (await row.boundingBox())!.y,
          })),
        );
        return placed.sort((a, b) => a.y - b.y).map(({ name }) => name);
      })
      .toEqual(names);
  await expectRows(phone, 'Bo', 'An');

  await press(phone, /^An .* 1 unread$/);
  await composer(phone).fill('Half a thought');
  await chooseFromMenu(phone, 'Pin to top');
  await chooseFromMenu(phone, 'Mute');
  await expect(button(tablet, /^An .* Pinned Muted$/)).toBeVisible();
  await expect(tablet.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await expectRows(tablet, 'An', 'Bo');
  await press(phone, 'Back');
  await expect(button(phone, /Draft Half a thought/)).toBeVisible();

  await tablet.getByRole('checkbox', { name: 'Unread' }).click();
  await expectRows(tablet, 'Bo');
  await an.seeker.say('Quietly');
  await expectRows(tablet, 'An', 'Bo');
  await expect(button(tablet, /^New message/)).toBeHidden();
  await expect(tablet.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await expectAccessible(tablet);
  await tablet.getByRole('checkbox', { name: 'Interview' }).click();
  await expectRows(tablet, 'Bo');

  await phone.getByRole('searchbox').fill('ＢＯ');
  await expectRows(phone, 'Bo');
  await press(phone, 'Clear');
  await press(phone, 'Job');
  await press(dialog(phone), 'Cello teacher · Chengdu');
  await expectRows(phone, 'An');
});

test('an employer starts a chat from a profile, and from an applicant', async () => {
  const [seeker, employer] = [await app.server.seeker(), await app.server.employer()];
  const job = await app.server.job(employer);
  const application = await seeker.call('POST /jobs/:id/applications', { params: { id: job.id } });
  const page = await app.open({ as: employer, path: `/seekers/${seeker.id}` });
  await press(page, 'Chat');
  await expect(page.getByText('Say hello to 林晓雨')).toBeVisible();
  await say(page, 'About no job yet');
  await expect(shown(page, 'Sent')).toBeVisible();

  await page.goto(`/applications/${application.id}`);
  await press(page, 'Chat');
  await expect(button(page, 'Move application: Viewed')).toBeVisible();
  await say(page, 'About your application');
  await expect
    .poll(async () =>
      (await seeker.call('GET /conversations')).items.map((each) => [
        each.jobId,
        each.lastMessage?.body,
      ]),
    )
    .toEqual([
      [job.id, 'About your application'],
      [null, 'About no job yet'],
    ]);
});
