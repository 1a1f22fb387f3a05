import type { Role } from '../shared/contract/accounts.ts';

export interface TestLogin {
  label: string;
  phone: string;
  role: Role;
}

export const TEST_BUYER: TestLogin = {
  label: 'Buyer with order history',
  phone: '+77000000001',
  role: 'buyer',
};

export const TEST_STAFF: TestLogin = {
  label: 'Staff of an active bakery',
  phone: '+77000000002',
  role: 'staff',
};

export const TEST_PENDING_STAFF: TestLogin = {
  label: 'Staff of a pending location',
  phone: '+77000000003',
  role: 'staff',
};

export const TEST_LOGINS: TestLogin[] = [TEST_BUYER, TEST_STAFF, TEST_PENDING_STAFF];
