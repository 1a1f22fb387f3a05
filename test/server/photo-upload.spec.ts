import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { MAX_PHOTO_BYTES } from '../../shared/rules/limits.ts';
import { buildPhotoForm, createImage, uploadPhoto } from '../setup/test-photos.ts';
import { test } from '../setup/test-server.ts';

function postPhoto(client, body) {
  return client.request('POST', '/v1/photos', { body });
}

async function postRawBody(client, contentType, body) {
  const response = await fetch(`${client.baseUrl}/v1/photos`, {
    method: 'POST',
    headers: { authorization: `Bearer ${client.token}`, 'content-type': contentType },
    body,
    duplex: 'half',
  });
  return { status: response.status, body: await response.json() };
}

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

test.for([
  ['', 1600],
  ['?size=card', 800],
])('serves the size for the query "%s"', async ([query, width], { api }) => {
  const image = createImage({ width: 3200, height: 1600 }).jpeg();
  const url = await uploadPhoto(await api.signIn(), 'offer', image);

  const metadata = await sharp(await api.anonymous.get(url + query)).metadata();

  expect(metadata).toMatchObject({ format: 'webp', width, height: width / 2 });
});

test('accepts the purpose before the file', async ({ api }) => {
  const form = new FormData();
  form.append('purpose', 'location');
  form.append('file', new Blob([await createImage().png().toBuffer()]), 'сурет.heic');

  expect(await postPhoto(await api.signIn(), form)).toMatchObject({
    status: 201,
    body: { url: expect.stringMatching(/^\/v1\/photos\/[0-9a-f-]{36}$/) },
  });
});

test('serves a public photo as immutable without a token', async ({ api }) => {
  const url = await uploadPhoto(await api.signIn());

  const { headers } = await api.anonymous.request('GET', url);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test('serves a support photo only to its owner and the back office', async ({ api }) => {
  const owner = await api.signIn();
  const url = await uploadPhoto(owner, 'support');
  const clients = [owner, api.backoffice, await api.signIn(), api.anonymous];

  const responses = await Promise.all(clients.map(client => client.request('GET', url)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
});

test('forbids caching of a support photo', async ({ api }) => {
  const owner = await api.signIn();

  const { headers } = await owner.request('GET', await uploadPhoto(owner, 'support'));

  expect(headers.get('cache-control')).toBe('no-store');
});

test('responds to an unknown photo with an uncached 404', async ({ api }) => {
  const { status, headers } = await api.anonymous.request('GET', `/v1/photos/${randomUUID()}`);

  expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test('requires a session to upload', async ({ api }) => {
  const form = buildPhotoForm(await createImage().jpeg().toBuffer());

  expect(await postPhoto(api.anonymous, form)).toMatchObject({ status: 401 });
});

test.for(['file', 'purpose'])('names a missing %s field', async (fieldName, { api }) => {
  const form = buildPhotoForm(await createImage().jpeg().toBuffer());
  form.delete(fieldName);

  const { body } = await postPhoto(await api.signIn(), form);

  expect(body.details.fields).toEqual({ [fieldName]: { code: 'REQUIRED' } });
});

test('rejects an unknown purpose', async ({ api }) => {
  const form = buildPhotoForm(await createImage().jpeg().toBuffer(), 'avatar');

  const { body } = await postPhoto(await api.signIn(), form);

  expect(body.details.fields).toEqual({ purpose: { code: 'INVALID' } });
});

test('rejects a second file', async ({ api }) => {
  const form = buildPhotoForm(await createImage().jpeg().toBuffer());
  form.append('file', form.get('file'));

  expect(await postPhoto(await api.signIn(), form)).toMatchObject({ status: 400 });
});

test.for([
  ['JSON', 'application/json', '{"purpose":"offer"}'],
  ['multipart without a boundary', 'multipart/form-data', 'text'],
  [
    'truncated multipart',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
  ],
])('rejects a body that is %s', async ([, contentType, body], { api }) => {
  expect(await postRawBody(await api.signIn(), contentType, body)).toMatchObject({
    status: 400,
    body: { code: 'VALIDATION_FAILED' },
  });
});

test('accepts a file of exactly 15 MB', async ({ api }) => {
  const form = buildPhotoForm(await createPaddedJpeg(MAX_PHOTO_BYTES));

  expect(await postPhoto(await api.signIn(), form)).toMatchObject({ status: 201 });
});

test.for([1, MAX_PHOTO_BYTES])('rejects a file %i bytes above 15 MB', async (excess, { api }) => {
  const form = buildPhotoForm(await createPaddedJpeg(MAX_PHOTO_BYTES + excess));

  expect(await postPhoto(await api.signIn(), form)).toMatchObject({
    status: 413,
    body: { code: 'PHOTO_TOO_LARGE' },
  });
});

test('rejects an oversized file sent without a content length', async ({ api }) => {
  const { headers, body } = new Response(
    buildPhotoForm(await createPaddedJpeg(2 * MAX_PHOTO_BYTES)),
  );

  expect(await postRawBody(await api.signIn(), headers.get('content-type'), body)).toMatchObject({
    status: 413,
    body: { code: 'PHOTO_TOO_LARGE' },
  });
});

test('rejects an SVG that is labelled as a JPEG', async ({ api }) => {
  const form = buildPhotoForm('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  expect(await postPhoto(await api.signIn(), form)).toMatchObject({
    status: 415,
    body: { code: 'PHOTO_FORMAT_UNSUPPORTED' },
  });
});

test('allows a user 30 uploads a minute', async ({ api }) => {
  const staff = await api.signIn();
  const form = buildPhotoForm(await createImage().jpeg().toBuffer());

  const responses = await Promise.all(Array.from({ length: 31 }, () => postPhoto(staff, form)));

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(30).fill(201), 429]);
});

test('allows a user 200 uploads a day', async ({ api, dataSource }) => {
  const staff = await api.signIn();
  await uploadPhoto(staff);
  const columns = 'owner_user_id, purpose, card_image, full_image, created_at, usage_check_at';
  await dataSource.query(
    `INSERT INTO photos (${columns}) SELECT ${columns} FROM photos, generate_series(1, 198)`,
  );
  await uploadPhoto(staff);

  await expect(uploadPhoto(staff)).rejects.toThrow('RATE_LIMITED');
});
