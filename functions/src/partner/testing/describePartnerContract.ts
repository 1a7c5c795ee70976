import { expect, test } from 'vitest';
import { describeCardContract } from './describeCardContract';
import { describeIdentityContract } from './describeIdentityContract';
import { describeMoneyContract } from './describeMoneyContract';
import { describePayeeContract } from './describePayeeContract';
import type { CreateFixture } from './PartnerFixture';

/** Declares the tests that every PaymentsPartner adapter must pass. */
export function describePartnerContract(createFixture: CreateFixture): void {
  describeMoneyContract(createFixture);
  describePayeeContract(createFixture);
  describeCardContract(createFixture);
  describeIdentityContract(createFixture);

  test('an SMS keeps its tone marks and hooked letters', async () => {
    const fixture = await createFixture();
    const phoneNumber = fixture.customers.phone.customerId;
    const text = 'Ẹ káàbọ̀, Ɗanjuma';

    await fixture.partner.sms.sendSms({ phoneNumber, text });

    expect((await fixture.listSms(phoneNumber)).at(-1)?.text).toBe(text);
  });
}
