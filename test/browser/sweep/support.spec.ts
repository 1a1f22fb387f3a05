import { expect } from '@playwright/test';
import { toAlmatyTime } from '../../setup/api-driver.ts';
import { blockApi, openApp, suspendRequests, test, unblockApi } from '../support/fixtures.ts';
import {
  arrangeOpenOffer,
  attachPhoto,
  getMessageField,
  sendAgentMessage,
  sendMessage,
} from '../support/profile-steps.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

const QUESTION = 'Здравствуйте! Коробка была помята, а круассаны раскрошились.';
const ANSWER = 'Нам очень жаль. Мы вернули всю сумму, проверьте историю операций в Kaspi.';

test('the thread list', async ({ page, api }) => {
  const { buyer, offer } = await arrangeOpenOffer(api);
  await openApp(page, buyer, '/support');
  await expect(page.getByText('How can we help?')).toBeVisible();
  await sweepScreen(page, 'support-empty');

  const order = await api.createPaidOrder(buyer, offer);
  const closed = await buyer.post('/v1/support/threads', { text: 'Рақмет, бәрі шешілді!' });
  await api.backoffice.patch(`/v1/backoffice/threads/${closed.id}`, { status: 'closed' });
  await buyer.post('/v1/support/threads', { text: 'Может ли заказ забрать моя сестра?' });
  const answered = await buyer.post('/v1/support/threads', { text: QUESTION, orderId: order.id });
  await sendAgentMessage(api, answered.id, ANSWER);
  await page.reload();
  await expect(page.getByText('1 new reply')).toBeVisible();
  await sweepScreen(page, 'support-threads');
});

test('a new thread and its chat', async ({ page, api }) => {
  const { buyer, staff, offer } = await arrangeOpenOffer(api);
  const order = await api.createCollectedOrder(buyer, staff, offer);
  await openApp(page, buyer, `/support/new?orderId=${order.id}`);
  await expect(page.getByText(`Order #${order.number}`)).toBeVisible();
  await sweepScreen(page, 'support-new');

  await attachPhoto(page);
  await blockApi(page);
  await sendMessage(page, QUESTION);
  await expect(page.getByRole('alert')).toContainText('Cannot reach Nesibe');
  await sweepScreen(page, 'support-new-offline');

  await unblockApi(page);
  await sendMessage(page, QUESTION);
  await page.getByRole('button', { name: 'Open the photo' }).click();
  await sweepScreen(page, 'support-photo');

  await page.getByRole('button', { name: 'Close' }).click();
  const [thread] = (await buyer.get('/v1/support/threads')).items;
  await api.setClock(toAlmatyTime('09:15', 1));
  await sendAgentMessage(api, thread.id, ANSWER);
  await api.backoffice.patch(`/v1/backoffice/threads/${thread.id}`, { status: 'closed' });
  await expect(page.getByText(ANSWER)).toBeVisible();
  await expect(page.getByText('This conversation is closed')).toBeVisible();
  await sweepScreen(page, 'support-chat-closed');
});

test('an offline chat with a failed message, and a photo without text', async ({ page, api }) => {
  const buyer = await api.signIn();
  const thread = await buyer.post('/v1/support/threads', { text: QUESTION });
  await sendAgentMessage(api, thread.id, ANSWER);
  await openApp(page, buyer, `/support/threads/${thread.id}`);
  await expect(getMessageField(page)).toBeVisible();
  await blockApi(page);
  await sendMessage(page, 'Да, вижу возврат. Спасибо!');
  await expect(page.getByText('Not sent')).toBeVisible();
  await sweepScreen(page, 'support-chat-failed');

  await unblockApi(page);
  await suspendRequests(page, /\/messages$/);
  await page.getByRole('button', { name: 'Send again' }).click();
  await attachPhoto(page);
  await sendMessage(page, '');
  await expect(page.getByText('Add a few words about your question')).toBeVisible();
  await sweepScreen(page, 'support-chat-sending');
});
