import { eq } from 'drizzle-orm';
import type { Payment, PaymentInput } from '../../domain/commissions/payment';
import type { Services } from '../services';
import { runProjectTransaction } from './project-activity';
import { payments } from './schema/commissions';

/** Lists a project's payments in chronological order. */
export function listPayments({ database }: Services, projectId: string): Promise<Payment[]> {
  return database.runTransaction((transaction) =>
    transaction
      .select()
      .from(payments)
      .where(eq(payments.projectId, projectId))
      .orderBy(payments.date, payments.createdAt),
  );
}

export function findPayment({ database }: Services, paymentId: string): Promise<Payment | null> {
  return database.runTransaction(async (transaction) => {
    const [payment] = await transaction.select().from(payments).where(eq(payments.id, paymentId));
    return payment ?? null;
  });
}

export function createPayment(
  services: Services,
  projectId: string,
  input: PaymentInput,
): Promise<void> {
  const id = services.generateId();
  const createdAt = services.getCurrentTime();
  return runProjectTransaction(services, projectId, async (transaction) => {
    await transaction.insert(payments).values({ ...input, id, projectId, createdAt });
  });
}

export function updatePayment(
  services: Services,
  payment: Payment,
  input: PaymentInput,
): Promise<void> {
  return runProjectTransaction(services, payment.projectId, async (transaction) => {
    await transaction.update(payments).set(input).where(eq(payments.id, payment.id));
  });
}

export function deletePayment(services: Services, payment: Payment): Promise<void> {
  return runProjectTransaction(services, payment.projectId, async (transaction) => {
    await transaction.delete(payments).where(eq(payments.id, payment.id));
  });
}
