import { fork } from 'node:child_process';
import { once } from 'node:events';
import axios from 'axios';
import { getDemoEmail } from '../../dev/seed/demoAccounts';
import { signInUser } from '../../dev/seed/seedClient';

/** Each test starts on this Friday at 5:00 PM in the demo town. The clock then runs. */
export const START_TIME = '2027-01-15T17:00:00-08:00';

/** Starts a dev server with an empty database in a child process. */
export async function startTestServer() {
  const child = fork(new URL('serverProcess.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  let accountCount = 0;
  const exit = once(child, 'exit');

  async function receiveMessage() {
    const [message] = await Promise.race([
      once(child, 'message'),
      exit.then(() => Promise.reject(new Error('the test server exited'))),
    ]);
    return message;
  }

  function runCommand(name: string, argument?: string) {
    child.send({ name, argument });
    return receiveMessage();
  }

  const { serverUrl, previewUrl } = await receiveMessage();
  const api = axios.create({ baseURL: serverUrl, proxy: false });

  return {
    api,
    previewUrl,
    reset: () => runCommand('reset', START_TIME),
    /** Adds the demo neighbourhood. */
    seed: () => runCommand('seed'),
    async stop() {
      child.disconnect();
      await exit;
    },
    /** A demo user by display name, after seed. */
    signInDemoUser: (displayName: string) => signInUser(serverUrl, getDemoEmail(displayName)),
    /** A signed-in account with no profile. */
    createAccount: () => signInUser(serverUrl, `neighbour${++accountCount}@example.com`),
    /** user.api is an axios instance that rejects on a refusal. */
    async createUser(profile = {}) {
      const user = await this.createAccount();
      await user.api.put('/me', { displayName: 'Sam', isChef: false, ...profile });
      return user;
    },
    /** The kinds of the pushes that the user has received, oldest first. */
    async listPushKinds(user) {
      await api.post('/dev/clock', { advanceSec: 0 });
      const { data } = await api.get('/dev/pushes', { params: { userId: user.id } });
      return data.items.map(push => push.kind);
    },
  };
}
