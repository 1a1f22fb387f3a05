export abstract class SmsSender {
  /** Rejects when the gateway does not accept the message. `phone` is in E.164 format. */
  abstract sendMessage(phone: string, text: string): Promise<void>;
}
