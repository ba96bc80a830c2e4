import { router } from 'expo-router';

export function openClientForm(projectId: string): void {
  router.navigate(`/projects/${projectId}/client/edit`);
}

export function openQuoteForm(projectId: string): void {
  router.navigate(`/projects/${projectId}/quote/edit`);
}

export function openBuildCard(projectId: string): void {
  router.navigate(`/projects/${projectId}/build-card`);
}
