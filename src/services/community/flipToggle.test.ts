import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';

import { flipToggle, type ToggleState } from './flipToggle';

/** A toggle that starts off, with a server that answers only when the test says so. */
function createToggle() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = ['toggle'];
  const requests: { value: boolean; settle: (isAccepted: boolean) => void }[] = [];
  const onError = jest.fn();
  const server = { value: false, requestCount: 0 };
  const getValue = () => queryClient.getQueryData<ToggleState>(queryKey)?.value ?? false;

  function writeValue(value: boolean) {
    server.requestCount += 1;
    return new Promise<void>((resolve, reject) => {
      requests.push({
        value,
        settle: (isAccepted) => (isAccepted ? resolve() : reject(new Error('refused'))),
      });
    });
  }

  return {
    server,
    requests,
    onError,
    getValue,
    tap: () =>
      void flipToggle({ queryClient, queryKey, displayedValue: getValue(), writeValue }).catch(onError),
    async answerRequest(isAccepted: boolean) {
      const request = requests.shift();
      if (request && isAccepted) server.value = request.value;
      request?.settle(isAccepted);
      await new Promise(setImmediate);
    },
  };
}

it('shows the new value before the server answers', () => {
  const toggle = createToggle();

  toggle.tap();

  expect(toggle.getValue()).toBe(true);
});

it('sends one request for three rapid taps', async () => {
  const toggle = createToggle();

  toggle.tap();
  toggle.tap();
  toggle.tap();
  await toggle.answerRequest(true);

  expect(toggle.server).toEqual({ value: true, requestCount: 1 });
});

it('restores the confirmed value and rejects when a request fails', async () => {
  const toggle = createToggle();
  toggle.tap();

  await toggle.answerRequest(false);

  expect(toggle.getValue()).toBe(false);
  expect(toggle.onError).toHaveBeenCalledTimes(1);
});

it("ends at the server's value, with at most one request in flight, after any taps and answers", async () => {
  const stepsArbitrary = fc.array(fc.constantFrom('tap', 'accept', 'refuse'), { maxLength: 20 });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const toggle = createToggle();
      for (const step of steps) {
        if (step === 'tap') toggle.tap();
        else await toggle.answerRequest(step === 'accept');
        expect(toggle.requests.length).toBeLessThanOrEqual(1);
      }
      const chosenValue = toggle.getValue();
      while (toggle.requests.length > 0) await toggle.answerRequest(true);

      expect([toggle.server.value, toggle.getValue()]).toEqual([chosenValue, chosenValue]);
    }),
    { seed: 4 },
  );
});
