import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

const SHARED_DIRECTORY_NAME = "shared";
// expo-document-picker copies each picked file into this cache directory.
const PICKED_DIRECTORY_NAME = "DocumentPicker";

export const files = {
  /** Resolves to { name, size, formDataPart }, or to null when the user cancels. */
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    if (!assets) return null;
    const [{ name, size, uri, mimeType }] = assets;
    return {
      name,
      size,
      formDataPart: { name, uri, type: mimeType ?? "application/octet-stream" },
    };
  },

  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  shareText: (message) => Share.share({ message }),

  deleteCachedFiles() {
    for (const name of [SHARED_DIRECTORY_NAME, PICKED_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
