import type { DOMProps } from 'expo/dom';

/**
 * On Android, react-native-webview defines `injectedObjectJson` only after the page has loaded,
 * but Expo's page reads it while it is parsed, throws and stays blank (expo/expo#47373). This
 * script runs after the load, and runs the page's scripts again if they could not start.
 */
const RESTART_PAGE_SCRIPT = `(function restartPage() {
  if (window.$$EXPO_INITIAL_PROPS) return;
  if (!window.ReactNativeWebView.injectedObjectJson) return setTimeout(restartPage);
  document.querySelectorAll('script').forEach(function (script) {
    var copy = document.createElement('script');
    copy.async = false;
    if (script.src) copy.src = script.src;
    else copy.text = script.text;
    script.replaceWith(copy);
  });
})();`;

/** The base of every DOM component's `dom` prop. */
export const BASE_WEBVIEW_PROPS = {
  // Expo's own WebView has no `textZoom`, so Android's font setting would change the layout.
  useExpoDOMWebView: false,
  textZoom: 100,
  injectedJavaScript: RESTART_PAGE_SCRIPT,
} satisfies DOMProps;
