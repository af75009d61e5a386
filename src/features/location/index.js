export { LocationErrorSheet } from "./components/LocationErrorSheet";
export { LocationError, readPosition } from "./lib/readPosition";
