import { repairTill } from '@point-sale/till/open-till';
import { device } from '@/platform/device';
import { useRepair } from '@/stores/repair';
import { lock, startApp, useSession } from '@/stores/session';

export async function runRepair(): Promise<void> {
  if (useRepair.getState().stage === 'running') return;
  const { open } = useSession.getState();
  useRepair.setState({ stage: 'running', progress: 0, error: null });
  useSession.setState({ open: null });
  lock();
  try {
    // Closing a damaged file can fail too.
    await open?.close().catch(() => {});
    await repairTill(device, (progress) => useRepair.setState({ progress }));
    await startApp();
    useRepair.setState({ stage: useSession.getState().open && 'done' });
  } catch (error) {
    useRepair.setState({ stage: 'needed', error });
  }
}

/** After a repair that failed, the data is as it was and may still be good enough to sell. */
export async function leaveRepair(): Promise<void> {
  if (useRepair.getState().stage !== 'needed') return;
  useRepair.setState({ stage: 'running', progress: 0, error: null });
  await startApp();
  useRepair.setState({ stage: null });
}
