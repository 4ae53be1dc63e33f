/** What the tests need of a browser that Playwright cannot drive in full. */
export interface Engine {
  goto: (url: string) => Promise<unknown>;
  evaluate: <Result>(script: string) => Promise<Result>;
  click: (x: number, y: number) => Promise<unknown>;
  resize: (width: number, height: number) => Promise<unknown>;
  close: () => Promise<unknown>;
}

/** Nothing listens here. As the proxy for all but loopback, it keeps a browser from calling out. */
export const NOWHERE = { host: '127.0.0.1', port: 9 };
