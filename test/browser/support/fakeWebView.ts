import type { Page } from '@playwright/test';

import { BASE_WEBVIEW_PROPS } from '@/lib/common/webViewProps';

export interface FakeWebView {
  /** Calls a method of the component's imperative handle. */
  callHandle(methodName: string, ...methodArguments: unknown[]): void;
}

/**
 * Plays the native half of Expo's bridge for the shipped DOM component that `page` loads next.
 * Functions in `props` become native actions. Every value crosses as text, as it does on a phone.
 */
export async function installFakeWebView(
  page: Page,
  props: Record<string, unknown>,
): Promise<FakeWebView> {
  const names = Object.keys(props).filter((name) => typeof props[name] === 'function');
  const objectJson = JSON.stringify({
    EXPO_DOM_HOST_OS: 'android',
    initialProps: { names, props },
  });

  function injectJavaScript(script: string) {
    // A WebView reports no failure of an injected script, such as one sent during a reload.
    page.evaluate(script).catch(() => undefined);
  }

  function emitMessage(type: string, data: unknown) {
    const eventJson = JSON.stringify({ detail: { type, data } });
    injectJavaScript(`window.dispatchEvent(new CustomEvent("$$dom_event", ${eventJson}))`);
  }

  await page.exposeFunction('postToNative', async (messageJson: string) => {
    const { type, data } = JSON.parse(messageJson);
    if (type === '$$dom_ready') emitMessage('$$props', { names, props });
    if (type !== '$$native_action') return;
    const action = props[data.actionId] as (...actionArguments: unknown[]) => unknown;
    const result = await action(...data.args);
    emitMessage('$$native_action_result', { uid: data.uid, actionId: data.actionId, result });
  });
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: function (message) { window.postToNative(message); } };',
  );
  // On Android both arrive only after the load, and the JSON is pasted between backticks unescaped.
  page.on('load', () => {
    injectJavaScript(`(function () { ${BASE_WEBVIEW_PROPS.injectedJavaScript} })();`);
    injectJavaScript(
      `void (window.ReactNativeWebView.injectedObjectJson = function () { return \`${objectJson}\`; });`,
    );
  });

  return {
    callHandle(methodName, ...methodArguments) {
      const argumentList = methodArguments.map((value) => JSON.stringify(value)).join(',');
      injectJavaScript(`window._domRefProxy.${methodName}(${argumentList})`);
    },
  };
}
