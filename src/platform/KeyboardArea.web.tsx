// A browser shrinks the page for its keyboard, as index.html asks it to.
export { Fragment as KeyboardArea, Fragment as KeyboardProvider } from 'react';
