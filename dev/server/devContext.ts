import type { AppContext } from '../../server/src/context';
import type { FakeClock } from './fakeClock';
import type { FakeMailer } from './fakeMailer';
import type { FakePushSender } from './fakePushSender';

export interface DevContext extends AppContext {
  clock: FakeClock;
  mailer: FakeMailer;
  pushSender: FakePushSender;
}
