import { SIGN_IN_CODE } from '@mistmark/domain';
import { createTransport } from 'nodemailer';

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from,
        to: email,
        subject: 'Your Mistmark sign-in code',
        text: [
          `Your Mistmark code is ${code}`,
          `It works once, for the next ${SIGN_IN_CODE.lifetimeMinutes} minutes.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
    },
  };
}
