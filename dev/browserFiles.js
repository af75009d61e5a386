export const browserFiles = {
  pickDocument: (mimeTypes) =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.accept = mimeTypes.join(",");
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ name: file.name, size: file.size, formDataPart: file });
      };
      input.click();
    }),

  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
  },

  shareText: (text) =>
    browserFiles.shareFile({ name: "shared.txt", mimeType: "text/plain", bytes: text }),

  // A browser keeps no copy of a picked or downloaded file for the page.
  deleteCachedFiles() {},
};
