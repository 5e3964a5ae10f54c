import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { networkChanged } from '../../../store/connectionSlice';
import { buildOrder, buildPage } from '../../../testing/factories';
import { listRequestBodies, mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { buildMessage } from '../../../testing/trackingFactories';
import { ChatScreen } from './ChatScreen';

const MESSAGES_URL = '/orders/order-1/messages';

const listSentKeys = () =>
  mockServer.history.post.filter(({ url }) => url === MESSAGES_URL).map(({ headers }) => headers['Idempotency-Key']);
const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

function serveMessages(messages) {
  mockServer.onGet(MESSAGES_URL).reply(200, buildPage(messages));
}

/** Serves the message of the latest POST as stored, whatever the response to that POST was. */
function serveSentMessage(body) {
  mockServer
    .onGet(MESSAGES_URL)
    .reply(() => [
      200,
      buildPage([buildMessage({ senderId: 'customer-1', body, idempotencyKey: listSentKeys().at(-1) })]),
    ]);
}

async function renderChat({ messages = [buildMessage()], status = 'accepted' } = {}) {
  mockServer.onGet('/orders/order-1').reply(200, buildOrder({ status }));
  mockServer.onPost(`${MESSAGES_URL}/read`).reply(204);
  serveMessages(messages);
  const result = renderScreen(ChatScreen, { params: { orderId: 'order-1' } });
  await screen.findByText(messages[0]?.body ?? 'Say hello to Priya');
  return result;
}

async function renderChatWithFailedMessage() {
  mockServer.onPost(MESSAGES_URL).networkError();
  const result = await renderChat();
  await pressButton("I'm outside");
  await screen.findByText(/^Not sent/);
  return result;
}

describe('ChatScreen', () => {
  it('sends the trimmed text', async () => {
    await renderChat({ messages: [] });
    await userEvent.paste(screen.getByLabelText('Message'), '  Hello ');

    await pressButton('Send');

    expect(listRequestBodies('post', MESSAGES_URL)).toEqual([{ body: 'Hello' }]);
  });

  it('shows a message that arrives', async () => {
    const { receiveEvent } = await renderChat({ messages: [] });
    const message = buildMessage({ body: 'Come round the back' });
    serveMessages([message]);

    await receiveEvent({ type: 'message', payload: message });

    expect(await screen.findByText('Come round the back')).toBeOnTheScreen();
  });

  it('marks received messages read', async () => {
    await renderChat();

    await waitFor(() => expect(mockServer.history.post.map(({ url }) => url)).toEqual([`${MESSAGES_URL}/read`]));
  });

  it('loads the older page on request', async () => {
    mockServer.onGet('/orders/order-1').reply(200, buildOrder());
    mockServer.onGet(MESSAGES_URL).replyOnce(200, buildPage([buildMessage()], 'cursor-1'));
    mockServer
      .onGet(MESSAGES_URL, { params: { cursor: 'cursor-1' } })
      .reply(200, buildPage([buildMessage({ id: 'message-0', body: 'An older message' })]));
    renderScreen(ChatScreen, { params: { orderId: 'order-1' } });

    await pressButton('Load older messages');

    expect(await screen.findByText('An older message')).toBeOnTheScreen();
  });

  it('repeats the idempotency key on a retry', async () => {
    await renderChatWithFailedMessage();

    await pressButton('Send again');

    const [firstKey] = listSentKeys();
    expect(listSentKeys()).toEqual([firstKey, firstKey]);
  });

  it('shows a message once when only its response was lost', async () => {
    const { receiveEvent } = await renderChatWithFailedMessage();
    serveSentMessage("I'm outside");

    await receiveEvent({ type: 'resync', payload: null });

    await waitFor(() => expect(screen.queryByText(/^Not sent/)).toBeNull());
    expect(screen.getAllByLabelText("You: I'm outside")).toHaveLength(1);
  });

  it('does not resend a failed message after a reconnect', async () => {
    const { receiveEvent } = await renderChatWithFailedMessage();

    await receiveEvent({ type: 'resync', payload: null });

    expect(listSentKeys()).toHaveLength(1);
  });

  it('removes a failed message on Delete', async () => {
    await renderChatWithFailedMessage();

    await pressButton('Delete');

    expect(screen.queryByLabelText("You: I'm outside")).toBeNull();
  });

  it('says by how much a message is too long', async () => {
    await renderChat();

    fireEvent.changeText(screen.getByLabelText('Message'), '🍝'.repeat(1002));

    expect(screen.getByText('Your message is 2 characters too long.')).toBeOnTheScreen();
  });

  it('disables sending while offline', async () => {
    const { store } = await renderChat();
    await userEvent.paste(screen.getByLabelText('Message'), 'Hello');

    await act(async () => store.dispatch(networkChanged(false)));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('is read-only once the order is closed', async () => {
    await renderChat({ status: 'completed' });

    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('opens the report form for a received message', async () => {
    const { getCurrentRoute } = await renderChat();
    await pressButton('Priya: It is in the oven');

    await pressButton('Report this message');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Report',
      params: { targetType: 'message', targetId: 'message-1' },
    });
  });
});
