export { RecoveryScreen as ErrorBoundary } from '../screens/navigation/RecoveryScreen';
export { RootLayout as default } from '../screens/navigation/RootLayout';
