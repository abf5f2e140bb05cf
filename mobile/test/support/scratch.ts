import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const scratchDir = mkdtempSync(join(tmpdir(), 'point-sale-'));
export const removeScratchDir = () => rmSync(scratchDir, { recursive: true, force: true });
