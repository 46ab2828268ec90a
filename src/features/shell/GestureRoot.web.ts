// Gestures need no root view in a browser, which keeps their library out of the entry bundle.
export { Fragment as GestureRoot } from 'react';
