import { expect, test, vi } from 'vitest';

import { LocalNotifier } from './Notifier';

test('records its calls and shows a banner for each one sent', async () => {
  const showBanner = vi.fn();
  const notifier = new LocalNotifier(showBanner);

  await notifier.register();
  notifier.send('club-1', 'Doubles at 8');

  expect(notifier.calls).toEqual([
    { method: 'register' },
    { method: 'send', clubId: 'club-1', text: 'Doubles at 8' },
  ]);
  expect(showBanner.mock.calls).toEqual([['club-1', 'Doubles at 8']]);
});
