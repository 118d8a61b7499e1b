import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '#core/limits';
import { outcomeOf, putPhoto, readMe, TINY_PNG } from '#server/testing/accounts.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(server.close);
const manager = await server.openStore();

const TINY_WEBP = Buffer.from('UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==', 'base64');

const getPhoto = (photoUrl, viewer) =>
  fetch(`${server.url}${photoUrl}`, {
    headers: viewer ? { authorization: `Bearer ${viewer.session.accessToken}` } : {},
  });

test('phone and address change one at a time, and nothing else can be changed', async () => {
  const staff = await manager.hire('Sam Lee');
  const patch = async (changes) => (await staff.call('PATCH', '/me', changes)).body;
  await patch({ phone: ' +1 (555) 201-3344 ', address: '12 Elm St\nSpringfield' });
  const user = await patch({ address: ' ', role: 'manager', email: 'x@example.com', displayName: 'X' });
  assert.deepEqual(
    [user.phone, user.address, user.role, user.email, user.displayName],
    ['+1 (555) 201-3344', null, 'staff', staff.email, 'Sam Lee'],
  );
  assert.deepEqual((await patch({ phone: '12' })).fields, { phone: 'A phone number has 7 to 15 digits' });
  assert.equal((await patch({})).phone, '+1 (555) 201-3344');
});

test('a photo is shown to its owner and their colleagues, and to nobody else', async () => {
  const [staff, colleague] = [await manager.hire('Sam Lee'), await manager.hire('Jo Park')];
  const { photoUrl } = (await putPhoto(server, staff, TINY_PNG, 'application/octet-stream')).body;
  assert.equal((await readMe(server, staff.session)).body.photoUrl, photoUrl);

  for (const viewer of [staff, colleague, manager]) {
    const response = await getPhoto(photoUrl, viewer);
    assert.equal(response.headers.get('content-type'), 'image/png');
    assert.deepEqual(Buffer.from(await response.arrayBuffer()), TINY_PNG);
  }
  await manager.delete(`/staff/${colleague.id}`);
  assert.equal((await getPhoto(photoUrl, colleague)).status, 404);
  assert.equal((await getPhoto(photoUrl, await server.openStore())).status, 404);
  assert.equal((await getPhoto(photoUrl)).status, 401);
});

test('a new photo replaces the old one under a new address, and can be removed', async () => {
  const first = (await putPhoto(server, manager, TINY_PNG)).body.photoUrl;
  const second = (await putPhoto(server, manager, TINY_WEBP)).body.photoUrl;
  assert.equal((await getPhoto(first, manager)).status, 404);
  assert.equal((await getPhoto(second, manager)).status, 200);
  assert.equal((await manager.call('DELETE', '/me/photo')).status, 204);
  assert.equal((await readMe(server, manager.session)).body.photoUrl, null);
});

test('what is no image, or is over 2 MB, is refused and the old photo stays', async () => {
  const padded = (bytes) => Buffer.concat([TINY_PNG], bytes);
  const { photoUrl } = (await putPhoto(server, manager, padded(MAX_PHOTO_BYTES))).body;
  const notImages = [
    ['<html><script>alert(1)</script>', 'image/png'],
    ['<svg xmlns="http://www.w3.org/2000/svg"/>', 'image/svg+xml'],
    ['{"photo":"x"}', 'application/json'],
    [TINY_PNG.subarray(0, 10), 'image/png'],
    ['', 'image/jpeg'],
    [Buffer.from([0xff, 0xd8, 0xff]), 'image/jpeg'],
    [Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0])], 5000), 'image/jpeg'],
    [TINY_PNG.subarray(0, -12), 'image/png'],
    [TINY_WEBP.subarray(0, -4), 'image/webp'],
  ];
  for (const [bytes, type] of notImages)
    assert.deepEqual((await putPhoto(server, manager, bytes, type)).body.fields, {
      photo: 'Send a JPEG, PNG or WebP image',
    });
  assert.deepEqual(outcomeOf(await putPhoto(server, manager, padded(MAX_PHOTO_BYTES + 1))), [
    413,
    'too_large',
  ]);
  assert.equal((await getPhoto(photoUrl, manager)).status, 200);
});
