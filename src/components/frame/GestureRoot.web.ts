// Nothing on the web needs gesture-handler, which would bring reanimated into the bundle.
export { Fragment as default } from 'react';
