import type { ExportDocument, ExportFormat, ExportJob } from '@point-sale/till/exports/document';
import { isLandscape, toHtml } from '@point-sale/till/exports/html';
import { toXlsx, XLSX_TYPE } from '@point-sale/till/exports/xlsx';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { noteActivity } from '@/lib/activity';
import { errorText } from '@/lib/errors';
import { shareFile, sharePdf } from '@/platform/share';
import { ExportSheet, type ExportState } from './ExportSheet';

export type BuildDocument = (job: ExportJob) => Promise<ExportDocument>;

const A4_LANDSCAPE = { width: 842, height: 595 };
/** Most exports are done sooner, and a sheet would only flash. */
const SHOW_PROGRESS_AFTER = 300;
/** Each report redraws the screen that holds the export. */
const PROGRESS_EVERY = 200;

/** Makes the file, and returns the function that shares it. */
async function prepare(build: BuildDocument, job: ExportJob) {
  const document = await build(job);
  const name = document.fileName;
  if (job.format === 'xlsx') {
    const content = await toXlsx(document, job);
    return () => shareFile({ name: `${name}.xlsx`, mimeType: XLSX_TYPE, content });
  }
  const html = await toHtml(document, job);
  return () => sharePdf({ name, html, size: isLandscape(document) ? A4_LANDSCAPE : undefined });
}

/** Runs one export at a time and opens the share sheet. Render `dialog`: it shows progress and refusals. */
export function useExport() {
  const { t } = useTranslation();
  const { formats } = useShop();
  const running = useRef<AbortController | null>(null);
  const [busy, setBusy] = useState<ExportFormat | null>(null);
  const [state, setState] = useState<ExportState | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(format: ExportFormat, build: BuildDocument): Promise<void> {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    let showFrom = Date.now() + SHOW_PROGRESS_AFTER;
    const onProgress: ExportJob['onProgress'] = (stage, fraction) => {
      noteActivity();
      if (Date.now() < showFrom || signal.aborted) return;
      showFrom = Date.now() + PROGRESS_EVERY;
      setState(Math.floor((stage === 'writing' ? 50 : 0) + 50 * fraction));
    };
    setBusy(format);
    try {
      const share = await prepare(build, { format, formats, signal, onProgress, t });
      setState(null);
      if (!signal.aborted) await share();
    } catch (error) {
      setState(signal.aborted ? null : { problem: errorText(error) });
    } finally {
      running.current = null;
      setBusy(null);
    }
  }

  function close() {
    running.current?.abort();
    setState(null);
  }
  return { start, busy, dialog: state !== null && <ExportSheet state={state} onClose={close} /> };
}
