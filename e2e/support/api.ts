import { randomUUID } from "node:crypto";

/** Calls the server directly, to arrange what a test is not about. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async call(method: string, path: string, body?: object) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        "Idempotency-Key": randomUUID(),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  /** Signs in as a demo member, such as "wren". */
  async signIn(alias: string) {
    const { token } = await this.call("POST", "/dev/sessions", {
      identifier: `${alias}@example.com`,
    });
    return new ApiClient(this.url, token);
  }

  advanceClock(advanceSeconds: number) {
    return this.call("POST", "/dev/clock", { advanceSeconds });
  }

  /** Returns the bodies of the e-mails and texts, newest first. */
  async listMessages(recipient: string): Promise<string[]> {
    const messages = await this.call(
      "GET",
      `/dev/messages?recipient=${encodeURIComponent(recipient)}`,
    );
    return messages.map(({ body }: { body: string }) => body);
  }
}
