import type { Files } from "@/services/Services";

/** Sharing downloads the file, and picking opens a file input. */
export const files: Files = {
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null,
        );
      };
      input.click();
    });
  },

  // A browser makes no temporary copies.
  async deleteTemporaryFiles() {},
};
