import { showToast } from '../../device/toast';

export const HAND_OVER_LABEL = 'Print';

// In a browser, expo-print ignores the page that it is given and prints the app.
export async function handOverPage(html, name) {
  const frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html });
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow.print();
}

export async function copyText(text) {
  try {
    await navigator.clipboard.writeText(text);
  } catch (cause) {
    throw new Error("This browser won't let us copy. Select the text instead.", { cause });
  }
  showToast('Copied');
}
