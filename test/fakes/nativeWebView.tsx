import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

const INJECTED_EVENT_JSON = /new CustomEvent\("\$\$dom_event",(.*)\)\);/;
const resultListeners = new Map<string, (result: unknown) => void>();

function injectJavaScript(script: string) {
  const { type, data } = JSON.parse(INJECTED_EVENT_JSON.exec(script)![1]!).detail;
  if (type === '$$native_action_result') resultListeners.get(data.uid)?.(data.result);
}

/** Stands in for react-native-webview under Expo's real DOM component wrapper. */
export function WebView({ ref, ...props }: { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View {...props} testID="web-view" />;
}

/** Calls a function prop of the DOM component on screen, as its page does. */
export function callNativeAction(actionId: string, ...args: unknown[]) {
  return new Promise((resolve) => {
    const uid = String(resultListeners.size);
    resultListeners.set(uid, resolve);
    const data = JSON.stringify({ type: '$$native_action', data: { uid, actionId, args } });
    fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });
  });
}
