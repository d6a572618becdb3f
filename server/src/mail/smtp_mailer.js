import {createTransport} from 'nodemailer';

export function createSmtpMailer({smtpUrl, mailFrom}) {
  // Base64 is more compact than quoted-printable for CJK text.
  return createTransport(smtpUrl, {from: mailFrom, textEncoding: 'base64'});
}
