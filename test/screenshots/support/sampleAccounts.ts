import sampleCompany from '../../../dev/accounts.json';

function findAccount(role: string) {
  return sampleCompany.accounts.find((account) => account.role === role)!;
}

/** The sample company is shared by all screenshots, so change its data in none of them. */
export const SAMPLE_ACCOUNTS = {
  admin: findAccount('admin'),
  office: findAccount('office'),
  driver: findAccount('driver'),
};
