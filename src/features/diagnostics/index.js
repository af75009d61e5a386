export { Fragment as ErrorBoundary } from "react";
