export { RenderErrorScreen as ErrorBoundary } from '../components/shell/FailureScreen';
export { RootLayout as default } from '../components/shell/RootLayout';

// A link that starts the app opens on top of the tabs, so that it has a screen to go back to.
export const unstable_settings = { anchor: '(tabs)' };
