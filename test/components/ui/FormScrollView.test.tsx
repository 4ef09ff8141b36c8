import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { FormScrollView } from '@/components/ui/FormScrollView';

const { scrollTo } = ScrollView.prototype;

beforeEach(() => {
  jest.mocked(scrollTo).mockClear();
  render(<FormScrollView />);
  // Jest's ScrollView does not set this ref.
  screen.UNSAFE_getByType(ScrollView).props.innerViewRef.current = {};
});

function fireScrollViewEvent(name: string, event: object = {}) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), name, event);
}

function focusInput({ top, height }: { top: number; height: number }) {
  const measureLayout = (_ancestor: unknown, onSuccess: (...frame: number[]) => void) =>
    onSuccess(0, top, 300, height);
  fireScrollViewEvent('focus', { target: { measureLayout } });
}

function shrinkViewport(height: number) {
  fireScrollViewEvent('layout', { nativeEvent: { layout: { height } } });
}

test('scrolls to a focused input that the keyboard would cover', () => {
  focusInput({ top: 400, height: 48 });
  shrinkViewport(200);

  expect(scrollTo).toHaveBeenCalledWith({ y: 272, animated: false });
});

test('shows the start of an input that is taller than the viewport', () => {
  focusInput({ top: 400, height: 500 });
  shrinkViewport(200);

  expect(scrollTo).toHaveBeenCalledWith({ y: 376, animated: false });
});

test('does not scroll when the focused input stays in view', () => {
  fireScrollViewEvent('scroll', { nativeEvent: { contentOffset: { y: 350 } } });
  focusInput({ top: 400, height: 48 });
  shrinkViewport(200);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('does not scroll to an input that lost the focus', () => {
  focusInput({ top: 400, height: 48 });
  fireScrollViewEvent('blur');
  shrinkViewport(200);

  expect(scrollTo).not.toHaveBeenCalled();
});
