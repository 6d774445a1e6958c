import { z } from 'zod';
import type { Database } from '../database/query.js';
import { enqueueJob, type Job } from '../jobs/job.js';
import { invoiceEndedMonths } from './invoices.js';
import { chargeOpenInvoices } from './payments.js';
import { deleteCard } from './queries.js';

const DELETE_CUSTOMER_JOB_NAME = 'delete_payment_customer';
const DELETE_CUSTOMER_MAX_ATTEMPT_COUNT = 15;

/** Forgets the brand's card, and has the processor forget it once `transaction` commits. */
export async function removeCard(transaction: Database, brandId: string): Promise<void> {
  const card = await deleteCard(transaction, brandId);
  if (card) await enqueueJob(transaction, DELETE_CUSTOMER_JOB_NAME, card, DELETE_CUSTOMER_MAX_ATTEMPT_COUNT);
}

export const billingJobs: Job[] = [
  {
    name: 'run_invoices',
    // Daily, because months end at different instants across time zones and unknown outcomes need a new attempt.
    schedule: '0 9 * * *',
    async run(context) {
      await invoiceEndedMonths(context.pool, context.clock.getNow());
      await chargeOpenInvoices(context);
    },
  },
  {
    name: DELETE_CUSTOMER_JOB_NAME,
    async run({ paymentProcessor }, payload) {
      await paymentProcessor?.deleteCustomer(z.object({ customerId: z.string() }).parse(payload).customerId);
    },
  },
];
