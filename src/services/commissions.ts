import type { BuildRecord } from '../domain/commissions/build-card';
import type { Commission, QuotedCommission } from '../domain/commissions/commission';
import { findEstimateTax } from './database/client-details';
import { listForgingSessions } from './database/forging-sessions';
import { listProjectHeatTreatments } from './database/heat-treatment-list';
import { listPayments } from './database/payments';
import { findProject } from './database/projects';
import { findQuote } from './database/quotes';
import { listStages } from './database/stages';
import type { Services } from './services';
import { getWorkshopDetails } from './workshop-details';

export async function findCommission(
  services: Services,
  projectId: string,
): Promise<Commission | null> {
  const [project, tax, quote, payments, sessions, workshop] = await Promise.all([
    findProject(services, projectId),
    findEstimateTax(services, projectId),
    findQuote(services, projectId),
    listPayments(services, projectId),
    listForgingSessions(services, projectId),
    getWorkshopDetails(services),
  ]);
  return project && { project, tax, quote, payments, sessions, workshop };
}

export async function findQuotedCommission(
  services: Services,
  projectId: string,
): Promise<QuotedCommission | null> {
  const commission = await findCommission(services, projectId);
  return commission?.quote ? { ...commission, quote: commission.quote } : null;
}

export async function findBuildRecord(
  services: Services,
  projectId: string,
): Promise<BuildRecord | null> {
  const [project, sessions, heatTreatments, stages, workshop] = await Promise.all([
    findProject(services, projectId),
    listForgingSessions(services, projectId),
    listProjectHeatTreatments(services, projectId),
    listStages(services, projectId),
    getWorkshopDetails(services),
  ]);
  const finishedDate = stages.find(({ phase }) => phase === 'final')?.completedDate ?? null;
  return project && { project, sessions, heatTreatments, finishedDate, workshop };
}
