import type { Services } from '../../src/services/services';
import { seedSampleJournal } from './sample-journal';

type FeatureSample = {
  seedSample: (services: Services, projectIdsByName: Map<string, string>) => Promise<void>;
};

const featureSamples = require.context('.', false, /\.sample\.ts$/);

/** Writes the journal and then each `*.sample.ts` file, through the app's own service functions. */
export async function seedSampleWorkshop(services: Services): Promise<void> {
  const projectIdsByName = await seedSampleJournal(services);
  for (const fileName of featureSamples.keys()) {
    await featureSamples<FeatureSample>(fileName).seedSample(services, projectIdsByName);
  }
}
