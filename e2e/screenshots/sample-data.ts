import { type Account, createAccount } from '../support/account';
import { getDateFromToday } from '../support/members';

export const LONG_SURNAME = 'Serbelloni Mazzanti Viendalmare della Gherardesca di Bolsena';

export const LONG_BUSINESS_NAME =
  'Associazione Sportiva Dilettantistica Ginnastica Artistica e Ritmica San Giovanni in Persiceto';

export const LONG_NOTICE = 'Conserviamo i tuoi dati anagrafici solo per gestire la tua iscrizione. '
  .repeat(150)
  .slice(0, 10_000);

/** A business with a plan, and members in every state. */
export async function createSampleRegister(): Promise<Account> {
  const account = await createAccount({ name: 'Studio Danza Aurora', type: 'dance_school' });
  await account.buyPlan();
  for (const dayCount of [2200, 12, 1700, -6, 900, 3, 1300, -400, 26, 0]) {
    const documentType = dayCount % 13 === 0 ? 'passport' : 'id_card';
    await account.enrolMember({ documentType, expiryDate: getDateFromToday(dayCount) });
  }
  return account;
}
