export const fakeDocuments = {
  pickDocument() {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({ name: file.name, size: file.size, file });
      });
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },
};
