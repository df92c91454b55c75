import { randomUUID } from 'node:crypto';
import { sendMessage } from '@art-jobs/server/features/chat/sendMessage';
import { openChat, type TestChat } from '@art-jobs/server/testing/chatClient';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { expectAccessible } from './support/access';
import { bubble, chatPath, composer, dialog, press, say, thread } from './support/chat';
import { button } from './support/locators';

const app = setUpWebApp();

const marks = (page: Page, name: string) => thread(page).getByText(name, { exact: true });
const textsOf = async ({ employer }: TestChat) =>
  (await employer.history()).slice(1).map(({ type, body }) => body || type);

/** The server cannot be reached, but the app's own files can, as for an installed app. */
async function cutServer(page: Page): Promise<() => void> {
  let isCut = true;
  await page.context().route('**/api/**', (route) => (isCut ? route.abort() : route.continue()));
  await page
    .context()
    .routeWebSocket(
      /\/api\/socket/,
      (socket) => void (isCut ? socket.close() : socket.connectToServer()),
    );
  return () => void (isCut = false);
}

function closedGate(): { opened: Promise<void>; open: () => void } {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { opened, open };
}

async function pickPhoto(page: Page): Promise<void> {
  const buffer = await sharp({
    create: { width: 600, height: 400, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Send a photo'),
  ]);
  await chooser.setFiles({ name: 'recital.jpg', mimeType: 'image/jpeg', buffer });
  await expect(bubble(page, 'Photo')).toBeVisible();
}

test('acceptance check 8: offline a message shows as queued, and on reconnect it is delivered', async () => {
  const chat = await openChat(app.server);
  const [hers, his] = await Promise.all([
    app.open({ as: chat.seeker, path: chatPath(chat) }),
    app.open({ as: chat.employer, path: chatPath(chat) }),
  ]);
  await expect(marks(hers, 'Read')).toBeVisible();

  await hers.context().setOffline(true);
  await say(hers, 'Written in the metro');
  await expect(marks(hers, 'Queued')).toBeVisible();
  await say(his, 'Written meanwhile');
  await expect(marks(his, 'Sent')).toBeVisible();
  expect(await textsOf(chat)).toEqual(['Written meanwhile']);

  await hers.context().setOffline(false);
  await expect(bubble(his, 'Written in the metro')).toBeVisible();
  await expect(bubble(hers, 'Written meanwhile')).toBeVisible();
  await expect(marks(hers, 'Queued')).toBeHidden();
  await expect(marks(his, 'Read')).toBeVisible();
});

test('texts and a photo queued in two tabs survive a restart, and arrive once each in order', async () => {
  const chat = await openChat(app.server);
  const first = await app.open({ as: chat.seeker, path: chatPath(chat) });
  await expect.poll(() => first.evaluate('Object.keys(localStorage).join()')).toContain('thread:');
  const restore = await cutServer(first);
  const second = await first.context().newPage();
  await Promise.all([first.reload(), second.goto(chatPath(chat))]);

  await say(first, 'a');
  await say(second, 'b');
  await pickPhoto(first);
  await say(second, 'c');
  await composer(first).fill('Still a draft');
  await second.close();
  await first.reload();
  await expect(marks(first, 'Queued')).toHaveCount(4);
  await expect(button(first, 'View résumé')).toBeVisible();
  await expect(composer(first)).toHaveValue('Still a draft');

  restore();
  await first.evaluate('dispatchEvent(new Event("online"))');
  await expect.poll(() => textsOf(chat)).toEqual(['a', 'b', 'image', 'c']);
  await expect(thread(first).getByText(/^(Queued|Sending)$/)).toHaveCount(0);
  await expect(bubble(first, /^([abc]|Photo)$/)).toHaveCount(4);
});

test('a photo opens full screen, text is copied, and a recall erases both from the other device', async () => {
  const chat = await openChat(app.server);
  const [hers, his] = await Promise.all([
    app.open({ as: chat.seeker, path: chatPath(chat) }),
    app.open({
      as: chat.employer,
      path: chatPath(chat),
      device: { colorScheme: 'dark', permissions: ['clipboard-read', 'clipboard-write'] },
    }),
  ]);
  const stored = () => his.evaluate<string>('JSON.stringify(localStorage)');
  await pickPhoto(hers);
  await say(hers, '<b>my secret</b>');

  await bubble(his, '<b>my secret</b>').click();
  await press(dialog(his), 'Copy');
  await expect.poll(() => his.evaluate('navigator.clipboard.readText()')).toBe('<b>my secret</b>');
  await expectAccessible(his);
  await bubble(his, 'Photo').click();
  await expect(dialog(his).getByRole('img').last()).toHaveJSProperty('naturalWidth', 600);
  await press(dialog(his), 'Close');
  await expect.poll(stored).toMatch(/my secret/);
  await expect.poll(stored).toMatch(/\.(jpe?g|webp)/);

  await bubble(hers, 'Photo').click({ delay: 700 });
  await press(dialog(hers), 'Recall');
  await bubble(hers, '<b>my secret</b>').click();
  await press(dialog(hers), 'Recall');
  await expect(marks(his, 'A message was recalled')).toHaveCount(2);
  await expect.poll(stored).not.toMatch(/my secret|\.(jpe?g|webp)/);
});

test('Enter sends, but not with Shift and not when it confirms an input method’s candidate', async () => {
  const chat = await openChat(app.server);
  const page = await app.open({ as: chat.seeker, path: chatPath(chat) });
  const enter = (init: object) =>
    composer(page).dispatchEvent('keydown', {
      key: 'Enter',
      bubbles: true,
      cancelable: true,
      ...init,
    });

  await composer(page).fill('你好');
  await enter({ isComposing: true });
  // Safari's order of events.
  await composer(page).dispatchEvent('compositionend');
  await enter({ keyCode: 229 });
  await composer(page).press('Shift+Enter');
  await composer(page).pressSequentially('ok');
  await composer(page).press('Enter');
  await expect.poll(() => textsOf(chat)).toEqual(['你好\nok']);
});

test('a chat draws from the inbox before any reply, and its history holds the reader’s place', async () => {
  const chat = await openChat(app.server);
  const COUNT = 300;
  for (let count = 1; count <= COUNT; count++) {
    const send = {
      conversationId: chat.id,
      clientId: randomUUID(),
      type: 'text',
      body: `No. ${count}`,
    } as const;
    await sendMessage(app.server.context, count % 3 ? chat.employer.id : chat.seeker.id, send);
  }
  const page = await app.open({ as: chat.seeker, path: '/messages' });
  let gate = closedGate();
  await page.route('**/api/conversations/**', (route) => gate.opened.then(() => route.continue()));
  const scroller = page.getByTestId('messages');

  await press(page, /^周明远/);
  await expect(bubble(page, `No. ${COUNT}`)).toBeInViewport();
  await expect(button(page, /^钢琴老师 .*¥8,000–12,000/)).toBeVisible();
  gate.open();
  await expect(bubble(page, `No. ${COUNT - 1}`)).toBeInViewport();
  await expect(bubble(page, `No. ${COUNT}`)).toBeInViewport();

  gate = closedGate();
  const oldestLoaded = bubble(page, `No. ${COUNT - 50}`);
  const scrollUpTo = (target: ReturnType<typeof bubble>) =>
    expect(async () => {
      await scroller.hover();
      await page.mouse.wheel(0, -3000);
      await expect(target).toBeInViewport({ timeout: 150 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  await scrollUpTo(page.getByRole('progressbar'));
  const before = (await oldestLoaded.boundingBox())!.y;
  gate.open();
  await expect(bubble(page, `No. ${COUNT - 51}`)).toBeInViewport();
  await expect
    .poll(async () => Math.abs((await oldestLoaded.boundingBox())!.y - before))
    .toBeLessThan(5);

  await chat.employer.say('Newest');
  await expect(thread(page).getByText('1', { exact: true })).toBeVisible();
  await expect(oldestLoaded).toBeInViewport();
  await press(page, /^钢琴老师/);
  await expect(button(page, 'Apply')).toBeVisible();
  await press(page, 'Back');
  await expect(oldestLoaded).toBeInViewport();
  await scrollUpTo(bubble(page, 'No. 1'));
  expect(await page.getByTestId('message').count()).toBeLessThan(80);

  await press(page, 'Go to the latest message');
  await expect(bubble(page, 'Newest')).toBeInViewport();
  await expect.poll(async () => (await chat.seeker.conversation()).unread).toBe(0);
});
