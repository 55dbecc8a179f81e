import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export const files = {
  /**
   * Resolves with `{ name, size, formPart }`, or null when the user cancels. `formPart` is the value to
   * append to a FormData. No type filter applies: Android providers label CSV files inconsistently.
   */
  async pickDocument() {
    const { canceled, assets } = await DocumentPicker.getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    // Android refuses a multipart file that has no content type.
    const { name, size, uri, mimeType } = assets[0];
    return { name, size, formPart: { uri, name, type: mimeType ?? 'application/octet-stream' } };
  },

  /** Writes `text` as UTF-8 and opens the share sheet. The extension of `fileName` sets the file's type. */
  async shareTextFile({ fileName, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await Sharing.shareAsync(file.uri);
  },
};
