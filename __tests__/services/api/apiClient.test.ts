import { createSignedInDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { TestPractice } from '../../../dev/testing/testPractice';

const REFRESH = 'POST /auth/refresh';

let practice: TestPractice;
let device: TestDevice;

beforeEach(async () => {
  practice = new TestPractice();
  device = await createSignedInDevice(practice);
  practice.server.accounts.expireAccessTokens();
});

function requestIdentity() {
  return device.services.api.request({ url: '/auth/me' });
}

test('five requests that get 401 together share one refresh', async () => {
  await Promise.all(Array.from({ length: 5 }, requestIdentity));

  expect(device.network.listRequests(REFRESH)).toHaveLength(1);
});

test('a lost refresh response signs no one out', async () => {
  device.network.loseNextResponse(REFRESH);
  await device.sync();

  await device.sync();

  expect(device.banner).toBe('synced');
});

test('a 401 from a proxy signs no one out', async () => {
  device.network.intercept(REFRESH, () => ({ status: 401, body: '<html>Hotel Wi-Fi</html>' }));

  await device.sync();

  expect(device.session.state.status).toBe('signedIn');
});

test('refreshed tokens are used after a restart', async () => {
  await requestIdentity();
  await device.restart();

  await requestIdentity();

  expect(device.network.listRequests(REFRESH)).toHaveLength(1);
});

test('a refresh that ends after another nurse signed in does not replace her tokens', async () => {
  device.network.interceptOnce(REFRESH, async forward => {
    const response = forward();
    await device.signIn(practice.colleague);
    return response;
  });

  await expect(requestIdentity()).rejects.toMatchObject({ code: 'signed_out' });

  expect(await requestIdentity()).toMatchObject({ account: { id: practice.colleague.account.id } });
});

test("an error carries the server's code and status", async () => {
  await expect(device.services.api.request({ url: '/unknown' })).rejects.toMatchObject({
    code: 'not_found',
    statusCode: 404,
  });
});
