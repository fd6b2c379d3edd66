const FRAME_ID = 'printed';

/** expo-print would print the app's own page, so the document gets a frame of its own. */
export async function printPage(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
