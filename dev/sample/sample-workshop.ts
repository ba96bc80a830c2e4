import type { Services } from '../../src/services/services';
import { seedSampleJournal } from './sample-journal';

/** Writes a believable workshop through the app's own service functions. */
export async function seedSampleWorkshop(services: Services): Promise<void> {
  await seedSampleJournal(services);
}
