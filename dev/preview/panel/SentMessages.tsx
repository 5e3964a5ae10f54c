import type { ReactElement } from 'react';
import { devApi } from '../devApi';
import { usePolling } from './usePolling';

const SHOWN_COUNT = 4;

async function listLatest<Item>(path: string): Promise<Item[]> {
  const { data } = await devApi.get<{ items: Item[] }>(path);
  return data.items.slice(-SHOWN_COUNT).reverse();
}

export function SentMessages(): ReactElement {
  const mails = usePolling(() => listLatest<{ to: string; subject: string }>('/dev/mail'), 1000);
  const pushes = usePolling(() => listLatest<{ payload: { body: string } }>('/dev/pushes'), 2000);
  return (
    <>
      <fieldset>
        <legend>Sign-in codes</legend>
        <ul>
          {mails?.map((mail, index) => (
            <li key={index}>{`${mail.to}: ${mail.subject}`}</li>
          ))}
        </ul>
      </fieldset>
      <fieldset>
        <legend>Pushes</legend>
        <ul>
          {pushes?.map((push, index) => (
            <li key={index}>{push.payload.body}</li>
          ))}
        </ul>
      </fieldset>
    </>
  );
}
