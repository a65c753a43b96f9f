import { selectKnownRecommendations } from '@/data/guide/response';
import { createHttpGuideClient } from '@/services/guide/httpGuideClient';
import { postJson } from '@/services/http';

jest.mock('@/services/http');

const SERVER_URL = 'http://127.0.0.1:8787';
const PAYLOAD = { installId: 'id', text: 'Pizza', includeNotes: false, entries: [], styleIds: [] };
const ANSWER = { recommendations: [{ styleId: 'gose', reason: 'Tart.' }], remaining: 9 };
const postJsonMock = jest.mocked(postJson);
const client = createHttpGuideClient(SERVER_URL);

test('posts the payload to /guide with the abort signal', async () => {
  const { signal } = new AbortController();
  postJsonMock.mockResolvedValue({ status: 200, body: ANSWER });
  await client.ask(PAYLOAD, signal);
  expect(postJsonMock).toHaveBeenLastCalledWith({
    serverUrl: SERVER_URL,
    path: '/guide',
    body: PAYLOAD,
    signal,
  });
});

test.each([ANSWER, { recommendations: [], remaining: 10 }, { declined: true, message: 'Sorry.' }])(
  'resolves to the contract body %j',
  async (body) => {
    postJsonMock.mockResolvedValue({ status: 200, body });
    await expect(client.ask(PAYLOAD)).resolves.toEqual(body);
  },
);

test.each([
  ['an HTML page', '<html>Sign in to Wi-Fi</html>'],
  ['null', null],
  ['a missing remaining', { recommendations: [] }],
  ['a null recommendation', { ...ANSWER, recommendations: [null] }],
  ['a missing reason', { ...ANSWER, recommendations: [{ styleId: 'gose' }] }],
  ['a decline without a message', { declined: true }],
  ['an oversized message', { declined: true, message: 'x'.repeat(100_000) }],
])('rejects a 200 with %s as server_error', async (_description, body) => {
  postJsonMock.mockResolvedValue({ status: 200, body });
  await expect(client.ask(PAYLOAD)).rejects.toMatchObject({ code: 'server_error' });
});

test.each([
  [429, 'limit_reached'],
  [400, 'server_error'],
  [500, 'server_error'],
  [503, 'server_error'],
])('rejects status %i as %s', async (status, code) => {
  postJsonMock.mockResolvedValue({ status, body: ANSWER });
  await expect(client.ask(PAYLOAD)).rejects.toMatchObject({ code });
});

test('rejects as offline when no response arrives', async () => {
  postJsonMock.mockRejectedValue(new Error('Network Error'));
  await expect(client.ask(PAYLOAD)).rejects.toMatchObject({ code: 'offline' });
});

test('selectKnownRecommendations keeps the first three distinct catalog styles', () => {
  const styleIds = ['constructor', 'gose', 'gose', 'saison', 'dubbel', 'tripel'];
  const selected = selectKnownRecommendations(styleIds.map((styleId) => ({ styleId, reason: '' })));
  expect(selected.map(({ styleId }) => styleId)).toEqual(['gose', 'saison', 'dubbel']);
});
