import * as WebBrowser from 'expo-web-browser';

/** `pendingUrl` is a promise of the page's address. */
export async function showPage(pendingUrl) {
  await WebBrowser.openBrowserAsync(await pendingUrl);
}

/** Resolves to the address at which the page came back, or to nothing if the user closed it. */
export async function showPageUntilReturn(pendingUrl, returnUrl) {
  const result = await WebBrowser.openAuthSessionAsync(await pendingUrl, returnUrl);
  return result.type === 'success' ? result.url : undefined;
}
