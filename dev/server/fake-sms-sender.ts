import type { SmsSender } from '../../server/src/ports/sms-sender.ts';

const MAX_MESSAGE_COUNT = 2000;

export interface SentSms {
  phone: string;
  text: string;
}

export class FakeSmsSender implements SmsSender {
  private messages: SentSms[] = [];

  sendMessage(phone: string, text: string): Promise<void> {
    this.messages = [{ phone, text }, ...this.messages].slice(0, MAX_MESSAGE_COUNT);
    return Promise.resolve();
  }

  /** Returns messages newest first, for every recipient when `phone` is omitted. */
  listMessages(phone?: string): SentSms[] {
    return this.messages.filter(message => phone === undefined || message.phone === phone);
  }
}
