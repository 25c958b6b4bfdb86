import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components';
import { useDevice } from '../../../shared/device/DeviceContext';
import { EXPORT_DIRECTORY } from '../../../shared/sync';
import {
  buildCsvFileName,
  buildReportCsv,
  type ExportScope,
} from '../services/reportCsv';
import type { Report } from '../services/types';

/** Returns a function that writes a report's CSV file and opens the share sheet. */
export function useCsvExport() {
  const { t } = useTranslation('reports');
  const { files, shareSheet } = useDevice();
  const toast = useToast();

  return async (report: Report, scope: ExportScope): Promise<void> => {
    const fileName = buildCsvFileName(report, scope);
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    try {
      await files.writeText(path, buildReportCsv(report, scope));
      const uri = await files.getUri(path);
      if (uri === null) {
        throw new Error(`The file ${path} is missing after it was written`);
      }
      await shareSheet.shareFile({ uri, fileName, mimeType: 'text/csv' });
    } catch {
      toast.show({ tone: 'error', message: t('exportFailed') });
    }
  };
}
