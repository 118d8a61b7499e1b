import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const useInstalling = create(persist(() => ({ isAnswered: false }), { name: 'install-offer' }));
const usePrompt = create(() => ({ event: null }));

// An iPad's Safari calls itself a Mac.
const isIos = /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;
const isInstalled = navigator.standalone || window.matchMedia('(display-mode: standalone)').matches;

/** Asks the browser not to clear drafts and the open cashout when the phone runs short of space. */
export const keepStorage = () => void navigator.storage?.persist?.();

export const closeInstallOffer = () => useInstalling.setState({ isAnswered: true });

/** Called at launch, since the browser offers its prompt once, and often before anyone has signed in. */
export const watchInstallPrompt = () => {
  window.addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    usePrompt.setState({ event });
  });
  window.addEventListener('appinstalled', () => {
    // Chrome grants an installed app what it refused the tab.
    keepStorage();
    closeInstallOffer();
  });
};

/** How to offer installing: `prompt`, `iosSteps`, or null where there is nothing to offer. */
export const useInstallWay = () => {
  const { isAnswered } = useInstalling();
  const { event } = usePrompt();
  if (isAnswered || isInstalled) return null;
  if (isIos) return 'iosSteps';
  return event && 'prompt';
};

export const promptToInstall = () => {
  usePrompt.getState().event.prompt();
  closeInstallOffer();
};
