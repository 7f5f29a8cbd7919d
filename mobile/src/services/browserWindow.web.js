// A provider's Cross-Origin-Opener-Policy cuts a pop-up off from its opener, to which it then looks
// closed. expo-web-browser loses the answer in that case, so here it comes over a channel.
import { randomUUID } from 'expo-crypto';

const CHANNEL_KEY = 'storage.returnChannel';
const WATCH_MS = 500;

// The page returns to this app, running in the pop-up. Only there is the key set.
const returnChannel = sessionStorage.getItem(CHANNEL_KEY);
if (returnChannel) {
  sessionStorage.removeItem(CHANNEL_KEY);
  const channel = new BroadcastChannel(returnChannel);
  channel.onmessage = () => window.close();
  channel.postMessage(location.href);
}

/** Opens before the address is known: a browser blocks a pop-up that comes long after the tap. */
async function openPopup(pendingUrl, channelName) {
  const popup = window.open('', '_blank', 'width=500,height=650');
  if (channelName) popup?.sessionStorage.setItem(CHANNEL_KEY, channelName);
  const url = await pendingUrl.catch((error) => {
    popup?.close();
    throw error;
  });
  if (!popup) throw new Error('Allow pop-ups for this site, then try again.');
  if (!popup.closed) popup.location.replace(url);
  return popup;
}

export async function showPage(pendingUrl) {
  await openPopup(pendingUrl);
}

export async function showPageUntilReturn(pendingUrl) {
  const channelName = randomUUID();
  const popup = await openPopup(pendingUrl, channelName);
  const channel = new BroadcastChannel(channelName);
  let watch;
  const url = await new Promise((resolve) => {
    channel.onmessage = ({ data }) => resolve(data);
    watch = setInterval(() => popup.closed && document.hasFocus() && resolve(), WATCH_MS);
  });
  clearInterval(watch);
  channel.postMessage('received');
  channel.close();
  return url;
}
