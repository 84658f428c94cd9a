import type { Sharing } from '../../../src/services/sharing/sharing';
import { updatePreviewState } from '../preview-state';

const fileUrls = new Set<string>();

/** Text appears in the control panel, and a file becomes a download. */
export const sharing: Sharing = {
  shareText: async text => updatePreviewState({ sharedText: text }),
  async shareCsvFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv;charset=utf-8' }));
    link.download = fileName;
    link.click();
    fileUrls.add(link.href);
  },
  async removeSharedFiles() {
    fileUrls.forEach(url => URL.revokeObjectURL(url));
    fileUrls.clear();
  },
};
