import { isValidEmail, isValidPhone } from '../contactValidation';
import type { Deduction, ScoringInput } from '../scoring.types';

export const MISSING_CONTACT_PENALTY = 100 / 3;

const REQUIRED_FIELDS = [
  {
    field: 'name',
    label: 'Name',
    isValid: (name: string) => name.trim() !== '',
    missing: { message: 'Add your name', detail: 'Your name is missing from the top of the page' },
    invalid: undefined,
  },
  {
    field: 'email',
    label: 'Email',
    isValid: isValidEmail,
    missing: {
      message: 'Add your missing email address',
      detail: 'Most employers reply by email',
    },
    invalid: {
      message: 'Correct your email address',
      detail: 'It should look like name@example.com',
    },
  },
  {
    field: 'phone',
    label: 'Phone',
    isValid: isValidPhone,
    missing: { message: 'Add a phone number', detail: 'Recruiters and parsers look for one' },
    invalid: {
      message: 'Correct your phone number',
      detail: 'Give the whole number in digits, with its area code',
    },
  },
] as const;

export function findContactDeductions({ resume: { contact } }: ScoringInput): Deduction[] {
  return REQUIRED_FIELDS.filter(({ field, isValid }) => !isValid(contact[field])).map(
    ({ field, label, missing, invalid }) => ({
      points: MISSING_CONTACT_PENALTY,
      issue: {
        id: `contact.${field}`,
        createAdvice: () => ({
          category: 'contact',
          ...(contact[field].trim() && invalid ? invalid : missing),
          locations: [{ target: { kind: 'contact', field }, label }],
        }),
      },
    }),
  );
}
