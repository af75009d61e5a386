import { createQueryClient } from "./api/queryClient";
import { configureTransport } from "./api/transport";
import { candidateResource } from "./features/candidates";
import { interviewResource } from "./features/interviews";
import { createTokenStorage } from "./features/session";
import { submissionResource } from "./features/submissions";
import { createOfflineData } from "./features/sync";
import { createEncryptedStorage } from "./helpers/encryptedStorage";
import { createStore } from "./redux/store";

const OFFLINE_RESOURCES = [candidateResource, submissionResource, interviewResource];

/** Creates the state that lives outside React for one launch of the app. */
export function createRuntime(services) {
  configureTransport(services);
  const queryClient = createQueryClient();
  const storage = createEncryptedStorage(services);
  const tokenStorage = createTokenStorage(services, storage);
  const offlineData = createOfflineData({
    queryClient,
    storage,
    createId: services.crypto.createId,
    resources: OFFLINE_RESOURCES,
  });
  const store = createStore({ services, storage, tokenStorage, offlineData });
  return { queryClient, store, offlineData };
}
