/** How a member hears of an announcement. A push service would be a second implementation. */
export interface Notifier {
  /** Asks for whatever permission it needs. A refusal loses nothing: the club lists every post. */
  register(): Promise<void>;
  send(clubId: string, text: string): void;
}

export type NotifierCall =
  { method: 'register' } | { method: 'send'; clubId: string; text: string };

const CALLS_KEPT = 100;

/** Records its calls and shows a banner in the open app. It needs no permission and no vendor. */
export class LocalNotifier implements Notifier {
  calls: readonly NotifierCall[] = [];

  constructor(private readonly showBanner: (clubId: string, text: string) => void) {}

  async register(): Promise<void> {
    this.record({ method: 'register' });
  }

  send(clubId: string, text: string): void {
    this.record({ method: 'send', clubId, text });
    this.showBanner(clubId, text);
  }

  private record(call: NotifierCall): void {
    this.calls = [...this.calls, call].slice(-CALLS_KEPT);
  }
}
