const {EventEmitter, once} = require('node:events');
const {text: readText} = require('node:stream/consumers');

const {SMTPServer} = require('smtp-server');

const HEADER_SEPARATOR = '\r\n\r\n';
const ENCODED_WORD_PATTERN = /[=]\?UTF-8\?B\?([^?]*)\?= ?/g;

function decodeBase64(encodedText) {
  return Buffer.from(encodedText, 'base64').toString();
}

/** Parses a single-part message whose text is 7-bit or Base64. */
function parseMessage(message) {
  const bodyIndex = message.indexOf(HEADER_SEPARATOR);
  const headers = message.slice(0, bodyIndex).replace(/\r\n /g, ' ');
  const body = message.slice(bodyIndex).trim();
  const [, subject] = headers.match(/^Subject: (.*)$/m);
  const isBase64 = headers.includes('Content-Transfer-Encoding: base64');

  return {
    subject: subject.replace(ENCODED_WORD_PATTERN, (_, word) =>
      decodeBase64(word),
    ),
    text: isBase64 ? decodeBase64(body) : body,
  };
}

function getResetCode(mail) {
  return mail.text.match(/\d{8}/)[0];
}

/** Starts an SMTP server on a free loopback port. */
async function startSmtpListener() {
  const unreadMails = [];
  const events = new EventEmitter();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, {envelope}, acceptMessage) {
      unreadMails.push({
        ...parseMessage(await readText(stream)),
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({address}) => address),
      });
      acceptMessage();
      events.emit('mail');
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  /** Resolves to the oldest mail to `email` that no earlier call returned. */
  async function waitForMail(email) {
    const index = unreadMails.findIndex(mail =>
      mail.recipients.includes(email),
    );
    if (index >= 0) {
      return unreadMails.splice(index, 1)[0];
    }
    await once(events, 'mail');
    return waitForMail(email);
  }

  return {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    waitForMail,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}

module.exports = {getResetCode, startSmtpListener};
