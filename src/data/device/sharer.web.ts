import type { Sharer } from '../../types/services';

const REPORT_FRAME_ID = 'report-frame';

/** A browser downloads files, and prints the report from a frame of its own so that the app's page stays out. */
export const sharer: Sharer = {
  async shareFile({ name, contents, mimeType }) {
    const href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // The download may still be waiting on a prompt.
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
    return 'shared';
  },

  async sharePdf(name, html) {
    document.getElementById(REPORT_FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: REPORT_FRAME_ID,
      title: name,
      srcdoc: html,
    });
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow!.print();
    return 'shared';
  },
};
