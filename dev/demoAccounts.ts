export interface DemoAccount {
  id: 'grocer' | 'individual' | 'large';
  description: string;
  name: string;
  phone: string;
  password: string;
  pin: string;
}

export const GROCER_ACCOUNT: DemoAccount = {
  id: 'grocer',
  description: 'Grocer',
  name: 'Rafiqul Islam',
  phone: '01711000001',
  password: 'khata1234',
  pin: '2580',
};

export const INDIVIDUAL_ACCOUNT: DemoAccount = {
  id: 'individual',
  description: 'Individual',
  name: 'Nusrat Jahan',
  phone: '01811000002',
  password: 'khata1234',
  pin: '2580',
};

/** Seeded only with `--large`. */
export const LARGE_ACCOUNT: DemoAccount = {
  id: 'large',
  description: 'Wholesaler with 100,000 entries',
  name: 'Habibur Rahman',
  phone: '01911000003',
  password: 'khata1234',
  pin: '2580',
};

export const DEMO_ACCOUNTS = [GROCER_ACCOUNT, INDIVIDUAL_ACCOUNT];
