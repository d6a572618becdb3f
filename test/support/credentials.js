export const CREDENTIALS = {
  email: 'owner@example.com',
  password: 'first password',
};

export const OTHER_CREDENTIALS = {
  email: 'other@example.com',
  password: 'other password',
};
