import { Stack } from 'expo-router';

export function EmployeeLayout() {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {/* Not a native modal, which would cover the sheets and dialogs that the root renders. */}
      <Stack.Screen name="scan" options={{ animation: 'fade', animationDuration: 150 }} />
    </Stack>
  );
}
