import { createPurchaseCallable } from './premium/createPurchaseCallable';

export * from './commonFunctions';

// No billing or push vendor is connected: purchases grant nothing, and there is no push trigger.
export const verifyPurchase = createPurchaseCallable(null);
