import { useMutation } from '@tanstack/react-query';

import { writeExport } from '../database/exportFiles';
import { useServices } from '../services/ServicesContext';
import { useDatabase } from './DatabaseContext';

/** Writes the CSV file and opens the share sheet. Resolves when the sheet closes. */
export function useExportCsv() {
  const database = useDatabase();
  const { files, shareSheet } = useServices();
  return useMutation({
    mutationFn: async () => shareSheet.shareFile(await writeExport(database, files), 'text/csv'),
  });
}
