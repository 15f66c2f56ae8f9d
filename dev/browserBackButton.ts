import { router } from 'expo-router';

const EDITOR_PATH = /^\/spare\/(new|.+\/edit)$/;
const CANCELLATION_DELAY_MS = 50;

/**
 * The browser's Back button resets the router without the unsaved-changes confirmation. In the
 * editor, this converts it to the action that a phone's back button dispatches.
 */
export function interceptEditorBackButton(): void {
  window.navigation?.addEventListener('navigate', (event) => {
    const isHistoryButton = event.navigationType === 'traverse' && event.userInitiated;
    if (isHistoryButton && event.cancelable && EDITOR_PATH.test(location.pathname)) {
      event.preventDefault();
      // The browser drops a traversal that starts before this one has been canceled.
      setTimeout(() => router.back(), CANCELLATION_DELAY_MS);
    }
  });
}
