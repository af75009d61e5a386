export { PushPermissionNotice } from "./components/PushPermissionNotice";
export { usePushNotifications } from "./hooks/usePushNotifications";
