export { AddToHotlistButton } from "./components/AddToHotlistButton";
export { HotlistNameModal } from "./components/HotlistNameModal";
export { HotlistPicker } from "./components/HotlistPicker";
export { HotlistPreview } from "./components/HotlistPreview";
export { HotlistShareButtons } from "./components/HotlistShareButtons";
export { useHotlist, useHotlistList } from "./hooks/useHotlistQueries";
export { useHotlistSelection } from "./hooks/useHotlistSelection";
export { useDeleteHotlist, useSaveHotlist } from "./hooks/useHotlistWrites";
export { formatHotlistLine } from "./lib/hotlistText";
