import type { Handover } from './contracts';

const FRAME_ID = 'page-to-print';

export const handover: Handover = {
  async printPage(html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      hidden: true,
      srcdoc: html,
    });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  sharePage: null,
  async shareCsv(fileName, csv) {
    const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
