import { replayCases } from './replay';

process.once('message', async (cases: unknown[]) => {
  process.send?.(await replayCases(cases), () => process.disconnect());
});
