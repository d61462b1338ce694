import type {ReactNode} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Text,
  TextInput,
  UIManager,
} from 'react-native';
import type {
  MeasureOnSuccessCallback,
  TextInputProps,
  TextProps,
} from 'react-native';
import {previewDevice} from './device';

/** Fills gaps in react-native-web, so that the app needs no code for the browser. */
export function patchReactNativeWeb() {
  // The original waits for a timer and then calls an onLayout handler that may be
  // outdated. FlashList throws when that handler's index no longer exists.
  Object.assign(UIManager, {measure: measureElement});
  patchText();
  patchTextInput();
  patchBackHandler();
  Keyboard.metrics = () => undefined;
  AccessibilityInfo.announceForAccessibility = announcement =>
    previewDevice.setState(({announcements}) => ({
      announcements: [...announcements, announcement],
    }));
}

/** Marks text that has `allowFontScaling={false}`, so that screenshots can exempt it. */
function patchText() {
  const component = Text as unknown as {
    render(props: TextProps & {dataSet?: object}, ref: unknown): ReactNode;
  };
  const {render} = component;
  component.render = (props, ref) =>
    render(
      props.allowFontScaling === false
        ? {...props, dataSet: {fixedFontSize: true}}
        : props,
      ref,
    );
}

function patchTextInput() {
  // The bottom sheet calls currentlyFocusedInput, which exists only under its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });

  // Focusing a field in a sheet that is still off screen would scroll the sheet's container.
  const {focus} = HTMLElement.prototype;
  HTMLElement.prototype.focus = function (options) {
    const isInSheet = this.closest('[role=dialog]') !== null;
    focus.call(this, {preventScroll: isInSheet, ...options});
  };

  // submitBehavior exists only as its predecessor, blurOnSubmit.
  const component = TextInput as unknown as {
    render(props: TextInputProps, ref: unknown): ReactNode;
  };
  const {render} = component;
  component.render = (props, ref) =>
    render(
      props.submitBehavior === 'submit'
        ? {blurOnSubmit: false, ...props}
        : props,
      ref,
    );
}

/** The Escape key stands in for Android's back button. */
function patchBackHandler() {
  const handlers = new Set<() => unknown>();
  BackHandler.addEventListener = (_, handler) => {
    const callHandler = handler as () => unknown;
    handlers.add(callHandler);
    return {remove: () => handlers.delete(callHandler)};
  };
  document.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      [...handlers].reverse().some(callHandler => callHandler());
    }
  });
}

/** Synchronous, as on a phone. */
function measureElement(
  element: HTMLElement,
  onMeasured: MeasureOnSuccessCallback,
) {
  if (element.isConnected) {
    const {offsetLeft, offsetTop, offsetWidth, offsetHeight} = element;
    const {left, top} = element.getBoundingClientRect();
    onMeasured(offsetLeft, offsetTop, offsetWidth, offsetHeight, left, top);
  }
}
