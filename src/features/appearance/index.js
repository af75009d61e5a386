export { AppearanceProvider } from "./components/AppearanceProvider";
