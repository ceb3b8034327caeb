import { createPurchaseCallable } from '../../functions/src/premium/createPurchaseCallable';
import { createPushTrigger } from '../../functions/src/push/createPushTrigger';
import { fakePushSender } from './fakePushSender';
import { fakeReceiptVerifier } from './fakeReceipts';

export * from '../../functions/src/commonFunctions';

export const verifyPurchase = createPurchaseCallable(fakeReceiptVerifier);
export const onActivityCreated = createPushTrigger(fakePushSender);
