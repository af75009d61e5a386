export { FileStep } from "./components/FileStep";
export { ImportCard } from "./components/ImportCard";
export { ImportFrame } from "./components/ImportFrame";
export { ProgressStep } from "./components/ProgressStep";
export { ResultStep } from "./components/ResultStep";
export { ReviewStep } from "./components/ReviewStep";
export { useImport, useImportList } from "./hooks/useImportQueries";
export { IMPORT_KINDS, isImportRunning } from "./lib/importLabels";
