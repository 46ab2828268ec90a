import { z } from 'zod';

import { dateField } from './fields';
import { SIGN_IN_CODE } from './limits';

const BAD_ADDRESS = 'Enter an e-mail address such as name@example.com.';
const BAD_CODE = `Enter the ${SIGN_IN_CODE.digits}-digit code.`;

const address = z
  .string(BAD_ADDRESS)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, BAD_ADDRESS)
  .regex(/^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u, BAD_ADDRESS);

export const codeRequestBody = z.object({ email: address });
export type CodeRequestBody = z.input<typeof codeRequestBody>;

export const codeCheckBody = z.object({
  email: address,
  code: z
    .string(BAD_CODE)
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), BAD_CODE),
  birth_date: dateField('The birth date').nullish(),
});
export type CodeCheckBody = z.input<typeof codeCheckBody>;

export interface CodeRequested {
  /** The code that local mode accepts from this machine, so the screen can say so. Otherwise null. */
  stand_in_code: string | null;
}

export interface SignedIn {
  token: string;
  user: { id: string };
}
