export const files = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ name: file.name, size: file.size, formPart: file });
      };
      input.click();
    }),

  async shareTextFile({ fileName, text }) {
    const href = URL.createObjectURL(new Blob([text]));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
