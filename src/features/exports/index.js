export { ExportButton } from "./components/ExportButton";
export { ExportList } from "./components/ExportList";
export { useShareSpreadsheet, XLSX_MIME_TYPE } from "./hooks/useShareSpreadsheet";
