import { create } from 'zustand';

interface RepairState {
  /** Null unless the repair screen has taken the app's place. */
  stage: 'needed' | 'running' | 'done' | null;
  progress: number;
  error: unknown;
}

export const useRepair = create<RepairState>(() => ({ stage: null, progress: 0, error: null }));

export const askForRepair = () => useRepair.setState(({ stage }) => ({ stage: stage ?? 'needed' }));
