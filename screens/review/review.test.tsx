import { fireEvent, screen } from '@testing-library/react-native';
import { toAlmatyTime } from '../../test/setup/api-driver';
import { buildOrder } from '../../test/setup/builders';
import { buildRequestError } from '../../test/setup/fakes/fakeApiClient';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';

const REVIEW_PATH = '/orders/order-1/review';

function buildReview(createdAt) {
  return { id: 'review-1', orderId: 'order-1', stars: 3, text: 'Fresh', createdAt, editedAt: null };
}

async function openReview(review = null) {
  const ports = createFakePorts();
  ports.apiClient.getOrder.mockResolvedValue(
    buildOrder({ status: 'collected', pickupCode: null, review }),
  );
  await renderApp(ports, REVIEW_PATH);
  return ports;
}

function enterText(text) {
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), text);
}

async function submitReview(buttonName = 'Post review') {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime(10);
}

test('requires a star rating', async () => {
  const { apiClient } = await openReview();

  await submitReview();

  expect(screen.getByText('Choose from 1 to 5 stars')).toBeVisible();
  expect(apiClient.createReview).not.toHaveBeenCalled();
});

test('counts each emoji as one of the 500 characters', async () => {
  const { apiClient } = await openReview();
  const text = '🥐'.repeat(500);

  fireEvent.press(screen.getByRole('radio', { name: '5 stars' }));
  enterText(text);
  await submitReview();

  expect(apiClient.createReview).toHaveBeenCalledWith('order-1', { stars: 5, text });
});

test('rejects 501 characters', async () => {
  const { apiClient } = await openReview();

  fireEvent.press(screen.getByRole('radio', { name: '5 stars' }));
  enterText('ә'.repeat(501));
  await submitReview();

  expect(screen.getByText('Use at most 500 characters')).toBeVisible();
  expect(apiClient.createReview).not.toHaveBeenCalled();
});

test('keeps the draft after a failed save and a restart', async () => {
  const ports = await openReview();
  ports.apiClient.createReview.mockRejectedValue(buildRequestError('INTERNAL_ERROR'));
  fireEvent.press(screen.getByRole('radio', { name: '2 stars' }));
  enterText('A little dry');
  await submitReview();

  screen.unmount();
  await renderApp(ports, REVIEW_PATH);

  expect(screen.getByDisplayValue('A little dry')).toBeVisible();
  expect(screen.getByRole('radio', { name: '2 stars' })).toBeChecked();
});

test('edits a review within 7 days', async () => {
  const { apiClient } = await openReview(buildReview(toAlmatyTime('12:01', -7)));

  fireEvent.press(screen.getByRole('radio', { name: '5 stars' }));
  await submitReview('Save');

  expect(apiClient.updateReview).toHaveBeenCalledWith('order-1', { stars: 5, text: 'Fresh' });
});

test('shows a review as read-only after 7 days', async () => {
  await openReview(buildReview(toAlmatyTime('11:59', -7)));

  expect(screen.getByText('This review can no longer be edited.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
