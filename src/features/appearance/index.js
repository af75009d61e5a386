export { AppearanceControl } from "./components/AppearanceControl";
export { AppearanceProvider } from "./components/AppearanceProvider";
