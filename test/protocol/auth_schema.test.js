import {signUpSchema} from '@paperpin/protocol/auth_schema';

it.each([
  ['r&d@example.com', true],
  ['notes@example.xn--3e0b707e', true],
  ['notes@example', false],
  ['a@example.com,b@example.com', false],
])('reports the address %s as valid: %s', (email, expected) => {
  expect(signUpSchema.shape.email.safeParse(email).success).toBe(expected);
});
