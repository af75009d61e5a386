export { ExportButton } from "./components/ExportButton";
export { useShareSpreadsheet, XLSX_MIME_TYPE } from "./hooks/useShareSpreadsheet";
