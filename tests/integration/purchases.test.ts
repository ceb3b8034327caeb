import { purchasePremium, restorePremium, resumePurchase } from '../../src/services/billing/purchases';
import type { Billing } from '../../src/services/billing/Billing';
import { readDocument } from '../support/admin';
import { createTestPhone, type TestPhone } from '../support/testPhone';
import { createTestUser } from '../support/testUsers';

function getPurchaseContext(phone: TestPhone, billing: Billing = phone.billing) {
  return { ...phone.services, billing, uid: phone.services.auth.currentUser!.uid };
}

async function readIsPremium(phone: TestPhone) {
  return (await readDocument(`users/${phone.services.auth.currentUser!.uid}`))?.isPremium ?? false;
}

it('completes at the next launch a purchase that was paid without a connection to the server', async () => {
  const phone = await createTestPhone({ user: await createTestUser() });
  phone.setNetwork('offline');
  expect(await purchasePremium(getPurchaseContext(phone))).toBe('unverified');
  phone.setNetwork('online');
  await phone.restart();

  await resumePurchase(getPurchaseContext(phone));

  expect(await readIsPremium(phone)).toBe(true);
});

it('completes at the next launch a purchase during which the app was killed', async () => {
  const phone = await createTestPhone({ user: await createTestUser() });
  await new Promise((onPaid) => {
    const purchase = () => new Promise<never>(() => phone.billing.purchase().then(onPaid));
    void purchasePremium(getPurchaseContext(phone, { ...phone.billing, purchase }));
  });
  await phone.restart();

  await resumePurchase(getPurchaseContext(phone));

  expect(await readIsPremium(phone)).toBe(true);
});

it('has nothing to resume after a cancelled purchase', async () => {
  const phone = await createTestPhone({ user: await createTestUser(), fakes: { billingOutcome: 'cancel' } });
  await purchasePremium(getPurchaseContext(phone));

  expect(await resumePurchase(getPurchaseContext(phone))).toBeNull();
});

it('reports a subscription that belongs to another account', async () => {
  const buyerPhone = await createTestPhone({ user: await createTestUser() });
  await purchasePremium(getPurchaseContext(buyerPhone));
  const otherPhone = await createTestPhone({ user: await createTestUser() });

  expect(await restorePremium(getPurchaseContext(otherPhone, buyerPhone.billing))).toBe('otherAccount');
});

it('reports a receipt that the server cannot verify', async () => {
  const phone = await createTestPhone({ user: await createTestUser() });
  const billing = { ...phone.billing, restore: async () => 'forged' };

  expect(await restorePremium(getPurchaseContext(phone, billing))).toBe('invalidReceipt');
});
