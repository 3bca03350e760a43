function downloadFile({fileName, mimeType, text}) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  link.download = fileName;
  link.click();
}

function pickFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve(file ? {size: file.size, readText: () => file.text()} : null);
    };
    input.click();
  });
}

/** Sharing downloads a file, and the browser acts as a phone with no Quran app. */
export const browserSharing = {
  shareFile: async file => downloadFile(file),
  shareText: async text =>
    downloadFile({fileName: 'shared-text.txt', mimeType: 'text/plain', text}),
  pickFile,
  openUrl: async () => false,
};
