export { RenderErrorScreen as ErrorBoundary } from '../components/shell/FailureScreen';
export { RootStackLayout as default } from '../components/shell/RootStackLayout';

// A link that starts the app opens on top of the tabs, so that it has a screen to go back to.
export const unstable_settings = { anchor: '(tabs)' };
