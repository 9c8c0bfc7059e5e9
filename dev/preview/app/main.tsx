import { AppRegistry, TextInput } from 'react-native';

import { App } from '../../../App';
import { createBrowserDevice } from './browserDevice';
import '../../../global.css';
import './preview.css';

// Sheets call this, and react-native-web knows it only by its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// A browser scrolls a view that only clips, to show a focused input in a sheet
// that is still rising. A phone does not.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (
      target instanceof HTMLElement &&
      getComputedStyle(target).overflow === 'hidden'
    ) {
      target.scrollTo(0, 0);
    }
  },
  { capture: true },
);

const { device, script } = createBrowserDevice();

// In the console, `phone.openLink(url)` or `phone.permission = 'denied'`.
Object.assign(window, { phone: script });

AppRegistry.registerComponent('Paraph', () => App);
AppRegistry.runApplication('Paraph', {
  rootTag: document.getElementById('root'),
  initialProps: { device },
});
