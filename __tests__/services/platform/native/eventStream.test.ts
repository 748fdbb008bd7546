import { openEventStream } from '../../../../src/services/platform/native/eventStream';

/** The part of XMLHttpRequest that react-native-sse uses. The library itself is not mocked. */
class FakeRequest {
  static LOADING = 3;
  static DONE = 4;
  static instances: FakeRequest[] = [];

  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange = () => {};
  onerror = () => {};
  abort = jest.fn();
  open = jest.fn();
  send = () => FakeRequest.instances.push(this);
  setRequestHeader = jest.fn();

  respond(status: number, readyState: number, text = '') {
    Object.assign(this, { status, readyState, responseText: this.responseText + text });
    this.onreadystatechange();
  }
}

const CHANGE_EVENT = 'event: change\r\ndata: {"rev":"7"}\r\n\r\n';

function openStream() {
  const listeners = { onChange: jest.fn(), onClose: jest.fn() };
  const closeStream = openEventStream({
    url: 'https://api.test/events',
    accessToken: 'abc',
    ...listeners,
  });
  jest.runOnlyPendingTimers();
  return { ...listeners, closeStream, request: FakeRequest.instances[0]! };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeRequest.instances = [];
  Object.assign(globalThis, { XMLHttpRequest: FakeRequest });
});

test('sends the access token', () => {
  expect(openStream().request.setRequestHeader).toHaveBeenCalledWith('Authorization', 'Bearer abc');
});

test('passes on the data of a change event', () => {
  const { request, onChange } = openStream();

  request.respond(200, FakeRequest.LOADING, CHANGE_EVENT);

  expect(onChange).toHaveBeenCalledWith('{"rev":"7"}');
});

test('passes on an event that arrives one character at a time', () => {
  const { request, onChange } = openStream();

  [...CHANGE_EVENT].forEach(character => request.respond(200, FakeRequest.LOADING, character));

  expect(onChange.mock.calls).toEqual([['{"rev":"7"}']]);
});

test.each<[string, (request: FakeRequest) => void, number | undefined]>([
  ['a 401', request => request.respond(401, FakeRequest.DONE), 401],
  ['a normal end', request => request.respond(200, FakeRequest.DONE, CHANGE_EVENT), undefined],
  ['a network error', request => request.onerror(), undefined],
])('reports %s once and does not reconnect', (_name, endRequest, expectedStatusCode) => {
  const { request, onClose } = openStream();

  endRequest(request);
  jest.advanceTimersByTime(60_000);

  expect(onClose.mock.calls).toEqual([[expectedStatusCode]]);
  expect(FakeRequest.instances).toHaveLength(1);
});

test('aborts the request without calling onClose when the caller closes the stream', () => {
  const { request, onClose, closeStream } = openStream();

  closeStream();

  expect(request.abort).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});
