import { registerCleanup } from '../cleanup';

/**
 * Clears every timer of the test file when the file ends, as the end of an app's process does. Firebase Auth leaves
 * a 30 s timer after a failed request, and gifted-charts leaves its animation timers after an unmount.
 */
export function clearTimersAfterFile(): void {
  const timers: ReturnType<typeof setTimeout>[] = [];
  globalThis.setTimeout = new Proxy(setTimeout, {
    apply(target, thisArgument, args) {
      const timer = Reflect.apply(target, thisArgument, args);
      timers.push(timer);
      return timer;
    },
  });
  registerCleanup(() => timers.forEach(clearTimeout), 'file');
}
