export { CodeCard } from "./components/CodeCard";
export { CompanyProfileFields } from "./components/CompanyProfileFields";
export { CompanySettingsFields } from "./components/CompanySettingsFields";
export { SetupChecklistHomeSection } from "./components/SetupChecklistHomeSection";
export { useCompany, useUpdateCompany } from "./hooks/useCompany";
export { describeCompanyCode } from "./lib/companyCode";
export { getCompanyChanges, getCompanyFormValues } from "./lib/companyForm";
