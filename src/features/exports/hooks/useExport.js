import { getDateString } from "../../../helpers/time";
import { useShareSpreadsheet } from "./useShareSpreadsheet";

/** `exportRows(filters)` shares the rows of `kind` that the list's own `filters` select. */
export function useExport(kind) {
  const { isDownloading, shareSpreadsheet } = useShareSpreadsheet();
  return {
    isDownloading,
    exportRows: (filters = {}) =>
      shareSpreadsheet({
        url: `/exports/${kind}`,
        params: filters,
        fileName: `benchline-${kind}-${filters.month ?? filters.date ?? getDateString()}.xlsx`,
      }),
  };
}
