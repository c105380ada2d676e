import { z } from 'zod';
import { bankAccount, bankChange } from './bank';
import { endpoint } from './endpoint';
import { done, idParams, oneTimeCode, phone } from './fields';
import { hours, me, profile } from './me';
import { codeSent } from './sign-in';
import { idCheck, idSubmission } from './verification';

/** An account that an agent is still filling in. Its id is the helper's. */
const registration = z.object({ helper: me, idCheck, bank: bankAccount.nullable() });
export type Registration = z.output<typeof registration>;

const step = { audience: 'agent', params: idParams, answer: registration } as const;

export const registrationEndpoints = {
  sendCode: endpoint({
    method: 'POST',
    path: '/agent/registrations/code',
    audience: 'agent',
    summary: 'Send a helper the code with which she agrees to be registered',
    body: z.object({ phone }),
    answer: codeSent,
  }),
  start: endpoint({
    method: 'POST',
    path: '/agent/registrations',
    audience: 'agent',
    summary: "Create her account with her code, or resume this agent's unfinished one",
    body: z.object({ phone, code: oneTimeCode }),
    answer: registration,
  }),
  list: endpoint({
    method: 'GET',
    path: '/agent/registrations',
    audience: 'agent',
    summary: 'List the unfinished registrations whose code was given in the last day, newest first',
    answer: z.object({
      registrations: z.array(me.pick({ id: true, phone: true, firstName: true, surname: true })),
    }),
  }),
  read: endpoint({
    ...step,
    method: 'GET',
    path: '/agent/registrations/:id',
    summary: 'Read an unfinished registration',
  }),
  saveProfile: endpoint({
    ...step,
    method: 'PUT',
    path: '/agent/registrations/:id/profile',
    summary: 'Save her profile',
    body: profile,
  }),
  submitId: endpoint({
    ...step,
    method: 'POST',
    path: '/agent/registrations/:id/verification',
    summary: 'Send photos of her ID and a selfie',
    consumes: 'multipart/form-data',
    body: idSubmission,
  }),
  saveAvailability: endpoint({
    ...step,
    method: 'PUT',
    path: '/agent/registrations/:id/availability',
    summary: 'Save her week, and her radius if given',
    body: hours,
  }),
  sendBankCode: endpoint({
    ...step,
    method: 'POST',
    path: '/agent/registrations/:id/bank/code',
    summary: 'Send her the code that confirms her bank details',
    answer: codeSent,
  }),
  saveBank: endpoint({
    ...step,
    method: 'PUT',
    path: '/agent/registrations/:id/bank',
    summary: 'Save her bank details with her code',
    body: bankChange,
  }),
  finish: endpoint({
    ...step,
    method: 'POST',
    path: '/agent/registrations/:id/finish',
    summary: "End the agent's access, once her profile and ID are in; a repeat succeeds",
    answer: done,
  }),
};
