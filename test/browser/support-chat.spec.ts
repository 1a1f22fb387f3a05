import { expect } from '@playwright/test';
import { blockApi, openApp, suspendRequests, test, unblockApi } from './support/fixtures.ts';
import {
  arrangeOpenOffer,
  attachPhoto,
  getMessageField,
  sendAgentMessage,
  sendMessage,
} from './support/profile-steps.ts';

async function createThread(api) {
  const buyer = await api.signIn();
  const { id } = await buyer.post('/v1/support/threads', { text: 'Hello' });
  return { buyer, threadId: id, path: `/support/threads/${id}` };
}

async function listMessageTexts(client, threadId) {
  const { items } = await client.get(`/v1/support/threads/${threadId}/messages`);
  return items.map(message => message.text).reverse();
}

function getLoadedImageWidth(container) {
  return container.locator('img').evaluate(image => image.naturalWidth);
}

test("a problem report with a photo gets an agent's answer in the open chat", async ({
  page,
  api,
}) => {
  const { buyer, staff, offer } = await arrangeOpenOffer(api);
  const order = await api.createCollectedOrder(buyer, staff, offer);
  await openApp(page, buyer, `/orders/${order.id}`);

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await attachPhoto(page);
  await sendMessage(page, 'The box was crushed');

  await expect(
    page.getByRole('group', { name: /^You: The box was crushed, 12:0\d$/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: `Order #${order.number}` })).toBeVisible();
  const [thread] = (await api.backoffice.get('/v1/backoffice/threads')).items;
  expect((await api.backoffice.request('GET', thread.lastMessage.photoUrl)).status).toBe(200);

  await sendAgentMessage(api, thread.id, 'Sorry, we will refund it');
  await expect(page.getByText('Sorry, we will refund it')).toBeInViewport();
});

test('a photo sent in the chat opens at full size', async ({ page, api }) => {
  const { buyer, path } = await createThread(api);
  await openApp(page, buyer, path);
  await attachPhoto(page);
  await sendMessage(page, 'Here it is');
  await expect(page.getByRole('group', { name: /^You: Here it is, 12:/ })).toBeVisible();

  await page.getByRole('button', { name: 'Open the photo' }).click();

  await expect.poll(() => getLoadedImageWidth(page.getByRole('dialog'))).toBe(60);
});

test('an answer is marked unread on Profile and in the list until the chat is opened', async ({
  page,
  api,
}) => {
  const { buyer, threadId } = await createThread(api);
  await sendAgentMessage(api, threadId, 'Good afternoon');
  await openApp(page, buyer, '/profile');

  await page.getByRole('button', { name: 'Support 1 new reply' }).click();
  await page.getByRole('button', { name: /Good afternoon 1 new reply/ }).click();
  await expect(page.getByRole('group', { name: /^Support: Good afternoon/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Good afternoon Answered/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Support', exact: true })).toBeVisible();
});

test('a message reopens a closed thread', async ({ page, api }) => {
  const { buyer, threadId, path } = await createThread(api);
  await api.backoffice.patch(`/v1/backoffice/threads/${threadId}`, { status: 'closed' });
  await openApp(page, buyer, path);
  await expect(page.getByText('This conversation is closed')).toBeVisible();

  await sendMessage(page, 'One more question');

  await expect(page.getByText('This conversation is closed')).toBeHidden();
});

test('a failed message survives an offline restart, and its retry sends it once', async ({
  page,
  api,
}) => {
  const { buyer, threadId, path } = await createThread(api);
  await openApp(page, buyer, path);
  await expect(getMessageField(page)).toBeVisible();
  await blockApi(page);
  await sendMessage(page, 'Are you there?');
  await expect(page.getByText('Not sent')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('group', { name: 'You: Are you there?, Not sent' })).toBeVisible();
  await unblockApi(page);
  await page.getByRole('button', { name: 'Send again' }).dblclick();

  await expect(page.getByRole('group', { name: /^You: Are you there\?, 12:/ })).toBeVisible();
  expect(await listMessageTexts(buyer, threadId)).toEqual(['Hello', 'Are you there?']);
});

test('a message whose response is lost is shown once, as delivered', async ({ page, api }) => {
  const { buyer, path } = await createThread(api);
  await openApp(page, buyer, path);
  await page.route(/\/messages$/, async route => {
    await route.fetch();
    await route.abort();
  });

  await sendMessage(page, 'Did this arrive?');

  await expect(page.getByRole('group', { name: /^You: Did this arrive\?, 12:/ })).toBeVisible();
  await expect(page.getByText('Did this arrive?')).toHaveCount(1);
});

test('typed text survives Back', async ({ page, api }) => {
  const { buyer } = await createThread(api);
  await openApp(page, buyer, '/support');
  await page.getByRole('button', { name: /General question/ }).click();
  await getMessageField(page).fill('Unfinished');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /General question/ }).click();

  await expect(getMessageField(page)).toHaveValue('Unfinished');
});

test.describe('a long chat', () => {
  const getReply = (page, number) => page.getByText(`Reply ${number}`, { exact: true });

  async function scrollUpUntilVisible(page, locator) {
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -500);
      await expect(locator).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [50], timeout: 20_000 });
  }

  test.beforeEach(async ({ page, api }) => {
    const { buyer, threadId, path } = await createThread(api);
    for (let number = 1; number <= 60; number += 1) {
      await sendAgentMessage(api, threadId, `Reply ${number}`);
    }
    await openApp(page, buyer, path);
    await expect(getReply(page, 60)).toBeInViewport();
  });

  test('pages back without moving the visible messages', async ({ page }) => {
    const resumeRequests = await suspendRequests(page, /cursor=/);
    await scrollUpUntilVisible(page, page.getByRole('progressbar'));
    const { y } = await getReply(page, 22).boundingBox();

    resumeRequests();
    await expect(getReply(page, 20)).toBeAttached();

    await expect.poll(async () => (await getReply(page, 22).boundingBox()).y).toBeCloseTo(y, 0);
    await scrollUpUntilVisible(page, page.getByText('Hello', { exact: true }));
  });

  test('scrolls to a message that the user sends while reading older ones', async ({ page }) => {
    await scrollUpUntilVisible(page, getReply(page, 40));

    await sendMessage(page, 'Thank you');

    await expect(page.getByRole('group', { name: /^You: Thank you, 12:/ })).toBeInViewport({
      ratio: 1,
    });
  });
});
