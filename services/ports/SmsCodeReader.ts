export interface SmsCodeReader {
  /** Call before requesting the SMS. Returns the function that stops listening. */
  listenForCode(listener: (code: string) => void): () => void;
}
