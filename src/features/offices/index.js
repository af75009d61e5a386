export { OfficeCard } from "./components/OfficeCard";
export { OfficeFormFields } from "./components/OfficeFormFields";
export { useOffice, useOffices } from "./hooks/useOfficeQueries";
export { useDeleteOffice, useSaveOffice } from "./hooks/useOfficeWrites";
export { getOfficeFormValues } from "./lib/officeForm";
