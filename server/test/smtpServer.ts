import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It keeps its port and its mails when it is stopped and started again. */
export async function startSmtpServer(serverOptions = {}) {
  const mails = [];
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData(stream, { envelope }, done) {
        simpleParser(stream).then(mail => {
          mails.push({ ...mail, recipients: envelope.rcptTo.map(recipient => recipient.address) });
          done();
        }, done);
      },
      ...serverOptions,
    });
    // A client that is killed resets its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }

  await start();
  return { url: `smtp://127.0.0.1:${port}`, mails, start, stop: () => new Promise(resolve => server.close(resolve)) };
}
