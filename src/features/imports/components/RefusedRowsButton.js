import { Button } from "../../../components";
import { useShareSpreadsheet } from "../../exports";

export function RefusedRowsButton({ job }) {
  const { isDownloading, shareSpreadsheet } = useShareSpreadsheet();
  if (!job.hasRefusedRows) return null;
  const download = { url: `/imports/${job.id}/refused-rows`, fileName: `${job.kind}-to-fix.xlsx` };
  return (
    <Button
      label="Download rows to fix"
      icon="download-outline"
      variant="tonal"
      isBusy={isDownloading}
      onPress={() => shareSpreadsheet(download)}
    />
  );
}
